import { memo, useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import type { Segment } from '../../domain/segments';
import type { WheelStyle } from '../../domain/wheelContent';
import { WheelBody } from './body/WheelBody';
import { Glow } from './effects/Glow';
import { SpeedFade } from './effects/SpeedFade';
import { WinnerHighlight } from './effects/WinnerHighlight';
import { CrossFadingFace } from './face/CrossFadingFace';
import { useWedges } from './face/useWedges';
import { RIM_UNDERLAP } from './face/Wedges';
import { Pointer } from './pointer/Pointer';
import { getScale, STYLE_SPECS } from './styleSpecs';
import { layerStyles } from './SvgLayer';
import type { PointerSide, WheelPhase } from './types';

interface WheelViewProps {
  /** Side of the square that holds the rim and the pointer. The glow overflows it. */
  size: number;
  segments: readonly Segment[];
  wheelStyle: WheelStyle;
  /** In degrees, clockwise. It may be reduced modulo 360 at any time. */
  rotation: SharedValue<number>;
  pointerSide?: PointerSide;
  phase?: WheelPhase;
  /** Highlighted while `phase` is `revealed`. */
  winnerIndex?: number | null;
}

/** The live wheel. It is decorative: it takes no touches and screen readers skip it. */
export const WheelView = memo(function WheelView({
  size,
  segments,
  wheelStyle,
  rotation,
  pointerSide = 'top',
  phase = 'idle',
  winnerIndex = null,
}: WheelViewProps): ReactNode {
  const spec = STYLE_SPECS[wheelStyle];
  const { faceRadius, verticalScale } = spec;
  const scale = getScale(size);
  const wedges = useWedges(segments, spec);
  const endAngles = useMemo(() => wedges.map(({ endAngle }) => endAngle), [wedges]);
  const isSpinning = phase === 'spinning';
  const winner = phase === 'revealed' && winnerIndex !== null ? wedges[winnerIndex] : null;
  const faceStyle = useAnimatedStyle(() => ({ transform: [{ rotate: `${rotation.get()}deg` }] }));
  const faceSide = 2 * Math.ceil((faceRadius + RIM_UNDERLAP) * scale);

  return (
    <View aria-hidden style={[layerStyles.root, { width: size, height: size }]}>
      {size > 0 && (
        <View style={[layerStyles.stack, { transform: [{ scaleY: verticalScale }] }]}>
          <Glow scale={scale} phase={phase} />
          <View
            style={[styles.faceFrame, styles[pointerSide], { width: faceSide, height: faceSide }]}
          >
            <Animated.View testID="wheel-face" style={[layerStyles.stack, faceStyle]}>
              <CrossFadingFace
                segments={segments}
                spec={spec}
                scale={scale}
                isSpinning={isSpinning}
              />
              <SpeedFade
                wedges={wedges}
                faceRadius={faceRadius}
                scale={scale}
                rotation={rotation}
                isSpinning={isSpinning}
              />
              <WinnerHighlight winner={winner ?? null} faceRadius={faceRadius} scale={scale} />
            </Animated.View>
          </View>
          <WheelBody wheelStyle={wheelStyle} scale={scale} phase={phase} />
          <View style={[layerStyles.stack, styles[pointerSide]]}>
            <Pointer spec={spec} scale={scale} rotation={rotation} endAngles={endAngles} />
          </View>
        </View>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  // Only as large as the face: the cached texture is smaller, and its empty corners are not blended.
  faceFrame: { position: 'absolute', overflow: 'hidden' },
  top: {},
  right: { transform: [{ rotate: '90deg' }] },
});
