import type { ReactNode } from 'react';
import Animated, { useAnimatedStyle, type DerivedValue } from 'react-native-reanimated';

import { layerStyles } from '../SvgLayer';

interface FadeLayerProps {
  opacity: DerivedValue<number>;
  children: ReactNode;
}

export function FadeLayer({ opacity, children }: FadeLayerProps): ReactNode {
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return <Animated.View style={[layerStyles.stack, animatedStyle]}>{children}</Animated.View>;
}
