import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, isIconName, ListGroup, Pill, Text } from '../../../components';
import { computeProbabilities, formatPercentage } from '../../../domain/odds';
import type { SegmentSource } from '../../../domain/segments';
import { formatCount } from '../../../domain/text';
import { createStylesHook, getLabelColor } from '../../../theme';

/** Every option of a wheel, with its chance if the odds are weighted and not hidden. */
export function PreviewOptions({ options, oddsMode, hiddenOdds }: SegmentSource): ReactNode {
  const styles = useStyles();
  const showsOdds = oddsMode === 'weighted' && !hiddenOdds;
  const probabilities = computeProbabilities(options, oddsMode);
  return (
    <ListGroup>
      {options.map(({ id, name, color, icon, enabled, maxWins }, index) => (
        <View key={id} accessible style={styles.row}>
          <View style={[styles.swatch, { backgroundColor: color }]}>
            {isIconName(icon) && <Icon name={icon} size={16} color={getLabelColor(color)} />}
          </View>
          <View style={styles.texts}>
            <Text tone={enabled ? 'default' : 'muted'}>{name}</Text>
            {maxWins !== null && (
              <Text variant="caption" tone="muted">
                Up to {formatCount(maxWins, 'win')}
              </Text>
            )}
          </View>
          {!enabled && <Pill label="Off" />}
          {enabled && showsOdds && (
            <Text variant="bodyStrong" tone="accent">
              {formatPercentage(probabilities[index] ?? 0)}
            </Text>
          )}
        </View>
      ))}
    </ListGroup>
  );
}

const useStyles = createStylesHook(({ colors, radius, spacing }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 48,
    paddingVertical: 6,
  },
  swatch: {
    width: 30,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.border,
  },
  texts: { flex: 1 },
}));
