import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { COMPACT_FONT_SCALE, Icon, Text } from '../../components';
import { computeSegments } from '../../domain/segments';
import { createStylesHook, useTheme } from '../../theme';
import { WheelTile } from '../themePicker';
import { describeFilter, type HistoryFilter } from './historyFilters';

/** The end of a label can hold the number that tells two wheels apart. */
const COMPACT_TEXT_PROPS = {
  numberOfLines: 1,
  ellipsizeMode: 'middle',
  maxFontSizeMultiplier: COMPACT_FONT_SCALE,
} as const;

type FilterPictureProps = Pick<HistoryFilter, 'wheelId' | 'wheel'>;

const FilterPicture = memo(function FilterPicture({
  wheelId,
  wheel,
}: FilterPictureProps): ReactNode {
  const { colors } = useTheme();
  if (wheel) {
    const segments = computeSegments(wheel);
    return <WheelTile themeIndex={wheel.theme} wheelStyle={wheel.style} segments={segments} />;
  }
  if (wheelId === null) return <Icon name="view-grid-outline" color={colors.accent} />;
  return <Icon name="archive-outline" color={colors.textMuted} />;
});

interface FilterSummaryProps {
  filter: HistoryFilter;
  /** Keeps each text on one line. */
  isCompact?: boolean;
}

/** The picture, name and draw count of a filter. It fills a row. */
export function FilterSummary({ filter, isCompact = false }: FilterSummaryProps): ReactNode {
  const styles = useStyles();
  const textProps = isCompact ? COMPACT_TEXT_PROPS : {};
  return (
    <View style={styles.summary}>
      <View style={styles.picture}>
        <FilterPicture wheelId={filter.wheelId} wheel={filter.wheel} />
      </View>
      <View style={styles.texts}>
        <Text variant="bodyStrong" {...textProps}>
          {filter.label}
        </Text>
        <Text variant="caption" tone="muted" {...textProps}>
          {describeFilter(filter)}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({ colors, radius, spacing }) => ({
  summary: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  picture: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.sm,
    backgroundColor: colors.surfaceRaised,
  },
  texts: { flex: 1 },
}));
