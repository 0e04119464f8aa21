import type { ReactNode } from 'react';
import { Easing, ReduceMotion, useSharedValue, withTiming } from 'react-native-reanimated';

import { COMPACT_FONT_SCALE, Icon, Text, Touchable } from '../../components';
import { createStylesHook, useTheme } from '../../theme';
import { ProgressRing } from './ProgressRing';

const HOLD_MS = 800;
const EXIT_ACTIONS = [{ name: 'activate' }, { name: 'exit', label: 'Exit Presenter' }];

/** Needs a long press, so that a stray tap cannot end the presentation. */
export function ExitButton({ onExit }: { onExit(): void }): ReactNode {
  const { colors, animation } = useTheme();
  const styles = useStyles();
  const progress = useSharedValue(0);
  return (
    <Touchable
      aria-label="Hold to exit"
      accessibilityActions={EXIT_ACTIONS}
      onAccessibilityAction={onExit}
      delayLongPress={HOLD_MS}
      onLongPress={onExit}
      onPressIn={() =>
        progress.set(
          withTiming(1, {
            duration: HOLD_MS,
            easing: Easing.linear,
            reduceMotion: ReduceMotion.Never,
          }),
        )
      }
      onPressOut={() => progress.set(withTiming(0, { duration: animation.normalMs }))}
      style={styles.button}
    >
      {/* The ring is at the far end from the corner, where the holding finger does not cover it. */}
      <ProgressRing progress={progress}>
        <Icon name="close" size={15} color={colors.textMuted} />
      </ProgressRing>
      <Text variant="captionStrong" tone="muted" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
        Hold to exit
      </Text>
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors, radius, spacing }) => ({
  button: {
    position: 'absolute',
    top: spacing.sm,
    end: spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingStart: 6,
    paddingEnd: 14,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
