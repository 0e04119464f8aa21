import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, Text } from '../../components';
import { computeSegments } from '../../domain/segments';
import { createStylesHook, useTheme } from '../../theme';
import { WheelTile } from '../themePicker';
import { describeFilter, type HistoryFilter } from './historyFilters';

function FilterPicture({ filter: { wheelId, wheel } }: { filter: HistoryFilter }): ReactNode {
  const { colors } = useTheme();
  if (wheel) {
    const segments = computeSegments(wheel);
    return <WheelTile themeIndex={wheel.theme} wheelStyle={wheel.style} segments={segments} />;
  }
  if (wheelId === null) return <Icon name="view-grid-outline" color={colors.accent} />;
  return <Icon name="archive-outline" color={colors.textMuted} />;
}

interface FilterSummaryProps {
  filter: HistoryFilter;
  maxLineCount?: number;
}

/** The picture, name and draw count of a filter. It fills a row. */
export function FilterSummary({ filter, maxLineCount }: FilterSummaryProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.summary}>
      <View style={styles.picture}>
        <FilterPicture filter={filter} />
      </View>
      <View style={styles.texts}>
        <Text variant="bodyStrong" numberOfLines={maxLineCount}>
          {filter.label}
        </Text>
        <Text variant="caption" tone="muted" numberOfLines={maxLineCount}>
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
