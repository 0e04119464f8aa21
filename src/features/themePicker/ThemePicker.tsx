import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { ChoiceCard, COMPACT_FONT_SCALE } from '../../components';
import { convertColor } from '../../domain/palette';
import type { Segment } from '../../domain/segments';
import type { WheelStyle } from '../../domain/wheelContent';
import { createStylesHook, getTheme, THEMES } from '../../theme';
import { WheelTile } from './WheelTile';

/** The window width that each card needs to show the longest theme name, at the default text size. */
const COLUMN_WIDTH = 90;
const MAX_COLUMN_COUNT = 4;

interface ThemePickerProps {
  /** The accessible name of the group. */
  label: string;
  selectedIndex: number;
  /** Colored for the selected theme. Each card shows them as its own theme would recolor them. */
  segments: readonly Segment[];
  wheelStyle: WheelStyle;
  onSelect(themeIndex: number): void;
  disabled?: boolean;
}

export function ThemePicker({
  label,
  selectedIndex,
  segments,
  wheelStyle,
  onSelect,
  disabled,
}: ThemePickerProps): ReactNode {
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const columnWidth = COLUMN_WIDTH * Math.min(fontScale, COMPACT_FONT_SCALE);
  const columnCount = Math.min(MAX_COLUMN_COUNT, Math.floor(width / columnWidth));
  const selectedPalette = getTheme(selectedIndex).palette;
  return (
    <View role="radiogroup" aria-label={label} style={styles.grid}>
      {THEMES.map(({ index, name, palette }) => (
        <ChoiceCard
          key={index}
          label={name}
          isSelected={index === selectedIndex}
          disabled={disabled}
          onPress={() => onSelect(index)}
          style={{ width: `${Math.floor(100 / columnCount)}%` }}
        >
          <WheelTile
            themeIndex={index}
            wheelStyle={wheelStyle}
            segments={segments.map((segment) => ({
              ...segment,
              color: convertColor(segment.color, selectedPalette, palette),
            }))}
          />
        </ChoiceCard>
      ))}
    </View>
  );
}

const useStyles = createStylesHook(({ spacing }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.md },
}));
