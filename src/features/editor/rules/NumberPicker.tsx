import { Picker } from '@react-native-picker/picker';
import type { ReactNode } from 'react';
import { Platform, useWindowDimensions, View } from 'react-native';

import { Section } from '../../../components';
import { createStylesHook, FONT_FAMILIES, useTheme } from '../../../theme';

/** Grows with the text size, which puts the pickers of a row below each other. */
const MIN_WIDTH = 80;

interface NumberPickerProps {
  label: string;
  choices: readonly number[];
  value: number;
  formatChoice(value: number): string;
  onChange(value: number): void;
}

/** The platform's picker: a drum on iOS and a dropdown on Android. */
export function NumberPicker({
  label,
  choices,
  value,
  formatChoice,
  onChange,
}: NumberPickerProps): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  return (
    <View style={[styles.column, { flexBasis: MIN_WIDTH * fontScale }]}>
      <Section title={label}>
        <View style={styles.frame}>
          <Picker
            // The native pickers read only this prop, not aria-label.
            accessibilityLabel={label}
            mode="dropdown"
            selectedValue={String(value)}
            onValueChange={(choice) => onChange(Number(choice))}
            dropdownIconColor={colors.textMuted}
            style={styles.picker}
            itemStyle={styles.drum}
          >
            {choices.map((choice) => (
              <Picker.Item
                key={choice}
                value={String(choice)}
                label={formatChoice(choice)}
                style={styles.dropdownItem}
              />
            ))}
          </Picker>
        </View>
      </Section>
    </View>
  );
}

const useStyles = createStylesHook(({ colors, radius, spacing }) => ({
  column: { flexGrow: 1 },
  frame: {
    overflow: 'hidden',
    // The iOS drum insets each label by 20 pt a side, and truncates what does not fit.
    paddingHorizontal: Platform.OS === 'ios' ? 0 : spacing.sm,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  picker: {
    minHeight: 54,
    borderWidth: 0,
    backgroundColor: colors.surface,
    color: colors.text,
    fontFamily: FONT_FAMILIES.semiBold,
    fontSize: 16,
  },
  drum: { height: 132, color: colors.text, fontFamily: FONT_FAMILIES.semiBold, fontSize: 16 },
  dropdownItem: { backgroundColor: colors.surface, color: colors.text },
}));
