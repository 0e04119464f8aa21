import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { clamp, useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import Svg, { Circle, Path } from 'react-native-svg';

import { useTheme } from '../../theme';

const SIZE = 30;
const STROKE_WIDTH = 3;
const RADIUS = (SIZE - STROKE_WIDTH) / 2;
const LEFT_HALF_PATH = `M ${SIZE / 2} ${SIZE / 2 + RADIUS} a ${RADIUS} ${RADIUS} 0 0 1 0 ${-2 * RADIUS}`;

interface ProgressRingProps {
  /** From 0 to 1. */
  progress: SharedValue<number>;
  children: ReactNode;
}

/** Half an arc turns into view behind a window on one half of the ring, so no SVG redraws. */
function RingHalf({
  progress,
  halfIndex,
}: {
  progress: SharedValue<number>;
  halfIndex: 0 | 1;
}): ReactNode {
  const { colors } = useTheme();
  const arcStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${clamp(progress.get() * 2 - halfIndex, 0, 1) * 180}deg` }],
  }));
  return (
    <View style={[styles.layer, { transform: [{ rotate: `${halfIndex * 180}deg` }] }]}>
      <View style={styles.window}>
        <Animated.View style={[styles.arc, arcStyle]}>
          <Svg width={SIZE} height={SIZE}>
            <Path
              d={LEFT_HALF_PATH}
              fill="none"
              stroke={colors.accent}
              strokeWidth={STROKE_WIDTH}
            />
          </Svg>
        </Animated.View>
      </View>
    </View>
  );
}

export function ProgressRing({ progress, children }: ProgressRingProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.ring}>
      <Svg width={SIZE} height={SIZE} style={styles.layer}>
        <Circle
          cx={SIZE / 2}
          cy={SIZE / 2}
          r={RADIUS}
          fill="none"
          stroke={colors.border}
          strokeWidth={STROKE_WIDTH}
        />
      </Svg>
      <RingHalf progress={progress} halfIndex={0} />
      <RingHalf progress={progress} halfIndex={1} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: {
    width: SIZE,
    height: SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  layer: { ...StyleSheet.absoluteFill },
  window: { position: 'absolute', right: 0, width: SIZE / 2, height: SIZE, overflow: 'hidden' },
  arc: { position: 'absolute', right: 0, width: SIZE, height: SIZE },
});
