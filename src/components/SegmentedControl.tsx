import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStylesHook } from '../theme';
import { COMPACT_FONT_SCALE, Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value extends string> {
  /** The accessible name of the group. */
  label: string;
  choices: readonly { value: Value; label: string }[];
  value: Value;
  onChange(value: Value): void;
  /** `tabs` switches between views, and `radio` sets a value. */
  kind?: 'tabs' | 'radio';
  disabled?: boolean;
}

export function SegmentedControl<Value extends string>({
  label,
  choices,
  value,
  onChange,
  kind = 'radio',
  disabled,
}: SegmentedControlProps<Value>): ReactNode {
  const styles = useStyles();
  const isTabs = kind === 'tabs';
  return (
    <View role={isTabs ? 'tablist' : 'radiogroup'} aria-label={label} style={styles.track}>
      {choices.map((choice) => {
        const isSelected = choice.value === value;
        return (
          <Touchable
            key={choice.value}
            role={isTabs ? 'tab' : 'radio'}
            {...(isTabs ? { 'aria-selected': isSelected } : { 'aria-checked': isSelected })}
            disabled={disabled}
            onPress={() => onChange(choice.value)}
            style={[styles.choice, isSelected && styles.selected]}
          >
            <Text
              variant="bodyStrong"
              tone={isSelected ? 'accent' : 'muted'}
              centered
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}
              style={styles.label}
            >
              {choice.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook(({ colors, radius, spacing }) => ({
  track: {
    flexDirection: 'row',
    padding: spacing.xxs,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  choice: {
    flex: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radius.pill,
  },
  selected: { backgroundColor: colors.accentSoft },
  label: { fontSize: 15 },
}));
