import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Section, Touchable } from '../../../components';
import { createStylesHook } from '../../../theme';
import { Swatch } from './Swatch';

/** Twelve columns in a wide sheet and six on a phone, widest first. */
const GRID_SIZES = [
  { minWindowWidth: 600, cellWidth: '8.33%', swatchSize: 36 },
  { minWindowWidth: 375, cellWidth: '16.66%', swatchSize: 46 },
] as const;
const NARROW_GRID_SIZE = { cellWidth: '16.66%', swatchSize: 36 } as const;

interface ChoiceGridProps {
  title: string;
  choices: readonly { value: string; label: string }[];
  selectedValue: string | null;
  getSwatch(value: string, isSelected: boolean): { color: string; icon: string | null };
  onSelect(value: string): void;
}

/** Rows of square radio buttons under a heading. */
export function ChoiceGrid({
  title,
  choices,
  selectedValue,
  getSwatch,
  onSelect,
}: ChoiceGridProps): ReactNode {
  const styles = useStyles();
  const windowWidth = useWindowDimensions().width;
  const { cellWidth, swatchSize } =
    GRID_SIZES.find(({ minWindowWidth }) => windowWidth >= minWindowWidth) ?? NARROW_GRID_SIZE;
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
            style={[styles.cell, { width: cellWidth }]}
          >
            <View style={[styles.ring, value === selectedValue && styles.selectedRing]}>
              <Swatch {...getSwatch(value, value === selectedValue)} size={swatchSize} />
            </View>
          </Touchable>
        ))}
      </View>
    </Section>
  );
}

const useStyles = createStylesHook(({ colors, radius }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 2 },
  cell: { alignItems: 'center' },
  ring: { padding: 3, borderRadius: radius.sm + 5, borderWidth: 2, borderColor: 'transparent' },
  selectedRing: { borderColor: colors.accent },
}));
