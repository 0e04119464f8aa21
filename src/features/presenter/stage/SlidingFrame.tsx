import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { Easing, useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { useTheme } from '../../../theme';
import type { Frame } from '../../spin';

interface SlidingFrameProps {
  frame: Frame;
  /** The distance to the left of `frame`. A change is animated. */
  shift: number;
  children: ReactNode;
}

export function SlidingFrame({ frame, shift, children }: SlidingFrameProps): ReactNode {
  const duration = useTheme().animation.slowMs;
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(-shift, { duration, easing: Easing.out(Easing.cubic) }) }],
  }));
  return <Animated.View style={[styles.frame, frame, slideStyle]}>{children}</Animated.View>;
}

const styles = StyleSheet.create({ frame: { position: 'absolute' } });
