import type { ReactNode } from 'react';
import { View } from 'react-native';

import {
  Button,
  COMPACT_FONT_SCALE,
  Icon,
  isIconName,
  Text,
  Touchable,
  useWindowLayout,
} from '../../../components';
import { useActions, useDataState } from '../../../data';
import { formatPercentage } from '../../../domain/odds';
import type { SpinPlan } from '../../../domain/spinPlan';
import type { Wheel } from '../../../domain/wheel';
import { applyAlpha, createStylesHook, useTheme } from '../../../theme';
import { useRunAction } from '../../errors';
import { describePool } from '../pool/describePool';
import { usePoolActions } from '../pool/usePoolActions';
import { useSpinView } from '../useSpinView';
import { useStartSpin } from '../useStartSpin';
import { Entrance } from './Entrance';
import { FittedName } from './FittedName';

const BORDER_WIDTH = 1.5;

interface WinnerCardProps {
  wheel: Wheel;
  plan: SpinPlan;
  width: number;
}

export function WinnerCard({ wheel, plan, width }: WinnerCardProps): ReactNode {
  const { colors, spacing } = useTheme();
  const styles = useStyles();
  const { isNarrow, isShort, isTablet } = useWindowLayout();
  const actions = useActions();
  const runAction = useRunAction();
  const startSpin = useStartSpin();
  const { canSpin } = useSpinView(wheel);
  const { putBack } = usePoolActions(wheel);
  const isUnsaved = useDataState((state) => state.hasUnfinishedOperation);
  const { name, icon } = plan.winner;
  const chance = wheel.hiddenOdds ? [] : [`${formatPercentage(plan.probability)} chance`];
  const quietAction = isUnsaved
    ? {
        label: 'Retry',
        icon: 'refresh' as const,
        onPress: () => runAction(actions.retryUnfinishedOperation),
      }
    : { label: 'Put back', icon: 'undo-variant' as const, onPress: putBack };

  return (
    <Entrance style={[styles.card, isShort && styles.shortCard, { width }]}>
      <View style={styles.heading}>
        <Icon name={isIconName(icon) ? icon : 'trophy'} size={16} color={colors.accent} />
        <Text variant="overline" tone="accent" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
          Winner
        </Text>
      </View>
      <FittedName
        testID="winner-name"
        role="heading"
        name={name}
        box={{ width: width - 2 * (spacing.lg + BORDER_WIDTH), height: isTablet ? 90 : 58 }}
        maxFontSize={isTablet ? 64 : 44}
      />
      <View style={styles.details}>
        <Text
          variant="caption"
          tone={isUnsaved ? 'danger' : 'muted'}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          style={styles.caption}
        >
          {isUnsaved
            ? "Result kept, but couldn't finish saving"
            : [...chance, describePool(wheel)].join(isNarrow ? '\n' : ' · ')}
        </Text>
        <Touchable
          aria-label={quietAction.label}
          onPress={quietAction.onPress}
          style={styles.quietAction}
        >
          <Icon name={quietAction.icon} size={16} color={colors.text} />
          <Text variant="captionStrong" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
            {quietAction.label}
          </Text>
        </Touchable>
      </View>
      <View style={styles.buttons}>
        <Button
          label="Spin again"
          disabled={!canSpin}
          onPress={() => startSpin(0)}
          style={styles.button}
          labelProps={{ maxFontSizeMultiplier: COMPACT_FONT_SCALE }}
        />
        <Button
          variant="primary"
          label="Confirm"
          onPress={actions.dismissWinner}
          style={styles.button}
          labelProps={{ maxFontSizeMultiplier: COMPACT_FONT_SCALE }}
        />
      </View>
    </Entrance>
  );
}

const useStyles = createStylesHook(({ colors, radius, spacing, shadow }) => ({
  card: {
    padding: spacing.lg,
    borderRadius: radius.xl,
    borderWidth: BORDER_WIDTH,
    borderColor: colors.accent,
    backgroundColor: colors.surface,
    boxShadow: `0px 0px 32px ${applyAlpha(colors.accent, 0.22)}, ${shadow.overlay}`,
  },
  shortCard: { paddingVertical: spacing.md },
  heading: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 6 },
  details: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xs,
  },
  caption: { flex: 1 },
  quietAction: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  buttons: { flexDirection: 'row', gap: spacing.sm },
  button: { flex: 1, paddingHorizontal: spacing.sm },
}));
