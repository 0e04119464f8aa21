import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import { PIN_LENGTH } from '../../domain/lock';
import { createStylesHook } from '../../theme';

const SHAKE_OFFSETS = [-12, 10, -7, 4, 0];
const SHAKE_STEP_MS = 60;

interface PinDotsProps {
  digitCount: number;
  /** The dots shake at each increase. */
  rejectionCount: number;
}

export function PinDots({ digitCount, rejectionCount }: PinDotsProps): ReactNode {
  const styles = useStyles();
  const offset = useSharedValue(0);
  const shakeStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  useEffect(() => {
    if (rejectionCount === 0) return;
    offset.set(
      withSequence(...SHAKE_OFFSETS.map((value) => withTiming(value, { duration: SHAKE_STEP_MS }))),
    );
  }, [rejectionCount, offset]);

  return (
    <Animated.View
      accessible
      role="img"
      aria-label={`${digitCount} of ${PIN_LENGTH} digits entered`}
      style={[styles.dots, shakeStyle]}
    >
      {Array.from({ length: PIN_LENGTH }, (_, index) => (
        <View key={index} style={[styles.dot, index < digitCount && styles.filledDot]} />
      ))}
    </Animated.View>
  );
}

const useStyles = createStylesHook(({ colors, radius, spacing }) => ({
  dots: { flexDirection: 'row', gap: spacing.lg, paddingVertical: spacing.sm },
  dot: {
    width: 16,
    height: 16,
    borderRadius: radius.pill,
    borderWidth: 1.5,
    borderColor: colors.textMuted,
  },
  filledDot: { borderColor: colors.accent, backgroundColor: colors.accent },
}));
