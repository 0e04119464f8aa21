import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Section, Touchable, useWindowLayout } from '../../../components';
import { createStylesHook } from '../../../theme';

interface ChoiceGridProps<Value extends string | null> {
  title: string;
  choices: readonly { value: Value; label: string }[];
  selectedValue: string | null;
  renderChoice(value: Value, isSelected: boolean): ReactNode;
  onSelect(value: Value): void;
}

/** Rows of square radio buttons under a heading. */
export function ChoiceGrid<Value extends string | null>({
  title,
  choices,
  selectedValue,
  renderChoice,
  onSelect,
}: ChoiceGridProps<Value>): ReactNode {
  const styles = useStyles();
  const { isLandscape, isTablet } = useWindowLayout();
  return (
    <Section title={title}>
      <View role="radiogroup" aria-label={title} style={styles.grid}>
        {choices.map(({ value, label }) => (
          <Touchable
            key={value}
            role="radio"
            aria-label={label}
            aria-checked={value === selectedValue}
            onPress={() => onSelect(value)}
            style={[styles.cell, (isLandscape || isTablet) && styles.narrowCell]}
          >
            <View style={[styles.ring, value === selectedValue && styles.selectedRing]}>
              {renderChoice(value, value === selectedValue)}
            </View>
          </Touchable>
        ))}
      </View>
    </Section>
  );
}

const useStyles = createStylesHook(({ colors, radius, spacing }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.xs },
  // Six columns on a phone and twelve in a wide sheet.
  cell: { width: '16.66%', alignItems: 'center' },
  narrowCell: { width: '8.33%' },
  ring: { padding: 3, borderRadius: radius.sm + 5, borderWidth: 2, borderColor: 'transparent' },
  selectedRing: { borderColor: colors.accent },
}));
