import { useEffect, type ReactNode } from 'react';
import type { ViewProps } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

/** Springs its children into view when it mounts. */
export function Entrance({ style, ...props }: ViewProps): ReactNode {
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(withSpring(1, { duration: 320, dampingRatio: 0.68 }));
  }, [progress]);
  const entranceStyle = useAnimatedStyle(() => ({
    opacity: Math.min(1, progress.get() * 1.5),
    transform: [{ scale: 0.86 + 0.14 * progress.get() }],
  }));
  return <Animated.View {...props} style={[style, entranceStyle]} />;
}
