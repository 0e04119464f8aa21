import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Surface, Text } from '../../components';
import { formatCount } from '../../domain/text';
import { createStylesHook } from '../../theme';

interface ExportProgressProps {
  drawCount: number;
  totalCount: number;
}

export function ExportProgress({ drawCount, totalCount }: ExportProgressProps): ReactNode {
  const styles = useStyles();
  const percentage = Math.min(100, Math.round((drawCount / totalCount) * 100));
  return (
    <Surface
      accessible
      role="progressbar"
      aria-label="Exporting"
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={styles.card}
    >
      <View style={styles.texts}>
        <Text variant="bodyStrong">Exporting…</Text>
        <Text variant="caption" tone="muted" style={styles.count}>
          {drawCount.toLocaleString()} of {formatCount(totalCount, 'draw')}
        </Text>
      </View>
      <View style={styles.track}>
        <View style={[styles.fill, { width: `${percentage}%` }]} />
      </View>
    </Surface>
  );
}

const useStyles = createStylesHook(({ colors, radius, spacing }) => ({
  // As tall as the two choices that it replaces, so that the sheet keeps its size.
  card: { minHeight: 131, justifyContent: 'center', gap: spacing.md },
  texts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  count: { fontVariant: ['tabular-nums'] },
  track: { height: 8, borderRadius: radius.pill, backgroundColor: colors.border },
  fill: { height: '100%', borderRadius: radius.pill, backgroundColor: colors.accent },
}));
