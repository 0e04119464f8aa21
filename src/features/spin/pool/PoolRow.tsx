import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, isIconName, Switch, Text, useWindowLayout } from '../../../components';
import { getOptionStatus, type OptionStatus } from '../../../domain/eligibility';
import { formatPercentage } from '../../../domain/odds';
import { formatCount } from '../../../domain/text';
import type { Option } from '../../../domain/wheel';
import { createStylesHook, getLabelColor, useTheme } from '../../../theme';

const STATUS_LABELS: Record<OptionStatus, string> = {
  eligible: 'In the pool',
  disabled: 'Off',
  removed: 'Picked',
  capped: 'Limit reached',
};

function describeWins({ winCount, maxWins }: Option): string {
  return maxWins === null
    ? formatCount(winCount, 'win')
    : `${winCount} of ${formatCount(maxWins, 'win')}`;
}

interface PoolRowProps {
  option: Option;
  /** Null when the odds are hidden. */
  probability: number | null;
  onToggle(enabled: boolean): void;
}

export function PoolRow({ option, probability, onToggle }: PoolRowProps): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  const status = getOptionStatus(option);
  const isEligible = status === 'eligible';
  const swatchColor = isEligible ? option.color : colors.border;
  const { isNarrow } = useWindowLayout();
  const chance = probability !== null && isEligible && (
    <Text variant="bodyStrong" tone="accent">
      {formatPercentage(probability)}
    </Text>
  );
  return (
    <View style={styles.row}>
      {!isNarrow && (
        <View style={[styles.swatch, { backgroundColor: swatchColor }]}>
          {isIconName(option.icon) && (
            <Icon
              name={option.icon}
              size={18}
              color={isEligible ? getLabelColor(swatchColor) : colors.textMuted}
            />
          )}
        </View>
      )}
      <View style={styles.texts}>
        <Text variant="bodyStrong" tone={isEligible ? 'default' : 'muted'}>
          {option.name}
        </Text>
        <Text
          variant="caption"
          tone="muted"
        >{`${STATUS_LABELS[status]} · ${describeWins(option)}`}</Text>
        {isNarrow && chance}
      </View>
      {!isNarrow && chance}
      <Switch label={`Include ${option.name}`} value={option.enabled} onChange={onToggle} />
    </View>
  );
}

const useStyles = createStylesHook(({ colors, radius, spacing }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  swatch: {
    width: 32,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.border,
  },
  texts: { flex: 1 },
}));
