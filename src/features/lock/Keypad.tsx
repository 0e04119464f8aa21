import type { ReactNode } from 'react';
import { View } from 'react-native';

import { COMPACT_FONT_SCALE, Icon, Text, Touchable, useWindowLayout } from '../../components';
import { createStylesHook, FONT_FAMILIES } from '../../theme';

const DIGIT_ROWS = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
];

interface KeypadProps {
  disabled: boolean;
  onDigit(digit: string): void;
  onDelete(): void;
}

export function Keypad({ disabled, onDigit, onDelete }: KeypadProps): ReactNode {
  const styles = useStyles();
  const { isShort } = useWindowLayout();
  const rowStyle = [styles.row, isShort && styles.shortRow];

  function renderDigitKey(digit: string): ReactNode {
    return (
      <Touchable
        key={digit}
        aria-label={digit}
        disabled={disabled}
        onPress={() => onDigit(digit)}
        style={[styles.key, styles.digitKey]}
      >
        <Text variant="title" maxFontSizeMultiplier={COMPACT_FONT_SCALE} style={styles.digit}>
          {digit}
        </Text>
      </Touchable>
    );
  }

  return (
    <View role="group" aria-label="Keypad" style={styles.keypad}>
      {DIGIT_ROWS.map((digits) => (
        <View key={digits[0]} style={rowStyle}>
          {digits.map(renderDigitKey)}
        </View>
      ))}
      <View style={rowStyle}>
        <View style={styles.key} />
        {renderDigitKey('0')}
        <Touchable aria-label="Delete" disabled={disabled} onPress={onDelete} style={styles.key}>
          <Icon name="backspace-outline" size={24} />
        </Touchable>
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({ colors, radius, spacing }) => ({
  keypad: { width: 288, maxWidth: '100%', gap: spacing.sm },
  row: { flexDirection: 'row', gap: spacing.sm, height: 62 },
  shortRow: { height: 52 },
  key: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  digitKey: { borderColor: colors.border, backgroundColor: colors.surface },
  digit: { fontFamily: FONT_FAMILIES.semiBold },
}));
