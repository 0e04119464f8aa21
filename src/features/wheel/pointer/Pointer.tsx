import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { HALF_SIZE, type StyleSpec } from '../styleSpecs';
import { layerStyles, SvgLayer } from '../SvgLayer';
import { Blade, Bracket, getBladeLength, PIVOT_RADIUS } from './pointerParts';
import { useFlapperAngle } from './useFlapperAngle';

const BRACKET_EXTENT = 15;

interface PointerProps {
  spec: StyleSpec;
  scale: number;
  rotation: SharedValue<number>;
  endAngles: readonly number[];
}

export const Pointer = memo(function Pointer({
  spec,
  scale,
  rotation,
  endAngles,
}: PointerProps): ReactNode {
  const angle = useFlapperAngle(rotation, endAngles);
  const bladeStyle = useAnimatedStyle(() => ({ transform: [{ rotate: `${angle.get()}deg` }] }));
  const side = 2 * (HALF_SIZE - PIVOT_RADIUS) * scale;
  return (
    <View
      testID="wheel-pointer"
      style={[
        layerStyles.centered,
        { width: side, height: side, transform: [{ translateY: -PIVOT_RADIUS * scale }] },
      ]}
    >
      <Animated.View style={[layerStyles.stack, bladeStyle]}>
        <SvgLayer scale={scale} extent={getBladeLength(spec) + 2}>
          <Blade spec={spec} />
        </SvgLayer>
      </Animated.View>
      <View style={layerStyles.stack}>
        <SvgLayer scale={scale} extent={BRACKET_EXTENT}>
          <Bracket spec={spec} />
        </SvgLayer>
      </View>
    </View>
  );
});
