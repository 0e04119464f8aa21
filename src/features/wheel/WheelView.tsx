import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import type { Segment } from '../../domain/segments';
import type { WheelStyle } from '../../domain/wheelContent';
import { useTheme } from '../../theme';
import type { PointerSide, WheelPhase } from './types';
import { WheelThumbnail } from './WheelThumbnail';

interface WheelViewProps {
  size: number;
  segments: readonly Segment[];
  wheelStyle: WheelStyle;
  rotation: SharedValue<number>;
  pointerSide?: PointerSide;
  phase?: WheelPhase;
  winnerIndex?: number | null;
}

export function WheelView({
  size,
  segments,
  wheelStyle,
  rotation,
  pointerSide,
}: WheelViewProps): ReactNode {
  const { colors } = useTheme();
  const faceStyle = useAnimatedStyle(() => ({ transform: [{ rotate: `${rotation.get()}deg` }] }));
  const rotate = pointerSide === 'right' ? '90deg' : '0deg';
  return (
    <View
      aria-hidden
      style={{ width: size, height: size, pointerEvents: 'none', transform: [{ rotate }] }}
    >
      <Animated.View testID="wheel-face" style={faceStyle}>
        <WheelThumbnail size={size} segments={segments} wheelStyle={wheelStyle} />
      </Animated.View>
      <View testID="wheel-pointer" style={[StyleSheet.absoluteFill, { height: size / 8 }]}>
        <Svg width={size} height={size / 8} viewBox="-100 -100 200 25">
          <Path d="M-7 -100H7L0 -78Z" fill={colors.accent} />
        </Svg>
      </View>
    </View>
  );
}
