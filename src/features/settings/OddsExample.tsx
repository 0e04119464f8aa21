import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Surface, Text, useWindowLayout } from '../../components';
import { computeProbabilities, formatPercentage } from '../../domain/odds';
import { computeSegments } from '../../domain/segments';
import { createStylesHook, useTheme } from '../../theme';
import { WheelThumbnail } from '../wheel';
import { createExampleOptions } from './createExampleOptions';

const WEIGHTS = [2, 1, 1];
const PICTURES = [
  { caption: 'Odds shown', hiddenOdds: false },
  { caption: 'Odds hidden', hiddenOdds: true },
];

/** One weighted wheel with its odds shown and hidden, drawn and computed by the real rules. */
export function OddsExample(): ReactNode {
  const { palette } = useTheme();
  const styles = useStyles();
  const wheelSize = useWindowLayout().isTablet ? 136 : 116;
  const options = createExampleOptions(palette.slice(0, WEIGHTS.length), WEIGHTS);
  const probabilities = computeProbabilities(options, 'weighted');
  return (
    <Surface style={styles.card}>
      <View style={styles.pictures}>
        {PICTURES.map(({ caption, hiddenOdds }) => (
          <View key={caption} style={styles.picture}>
            <WheelThumbnail
              size={wheelSize}
              wheelStyle="classic"
              segments={computeSegments({ options, oddsMode: 'weighted', hiddenOdds })}
            />
            <Text variant="captionStrong" centered>
              {caption}
            </Text>
          </View>
        ))}
      </View>
      <View style={styles.legend}>
        <Text variant="caption" tone="muted">
          Both have the same chances:
        </Text>
        {options.map(({ id, color, weight }, index) => (
          <View key={id} accessible style={styles.legendRow}>
            <View style={[styles.swatch, { backgroundColor: color }]} />
            <Text style={styles.weight}>Weight {weight.toLocaleString()}</Text>
            <Text variant="bodyStrong">{formatPercentage(probabilities[index] ?? 0)}</Text>
          </View>
        ))}
      </View>
    </Surface>
  );
}

const useStyles = createStylesHook(({ colors, radius, spacing }) => ({
  card: { gap: spacing.lg },
  pictures: { flexDirection: 'row' },
  picture: { flex: 1, alignItems: 'center', gap: spacing.sm },
  legend: {
    gap: spacing.xs,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  legendRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  swatch: {
    width: 14,
    height: 14,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.border,
  },
  weight: { flex: 1 },
}));
