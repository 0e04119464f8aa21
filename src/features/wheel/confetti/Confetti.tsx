import { memo, useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { Path } from 'react-native-svg';

import { useElementSize, type Size } from '../../../components';
import { computeContrast, useTheme, type Theme } from '../../../theme';
import { layerStyles, SvgLayer } from '../SvgLayer';
import { computePiecePose, createTrajectory } from './confettiMotion';
import { CONFETTI_SPECS, SHAPE_EXTENT } from './confettiShapes';

const PIECE_COUNT = 48;
const DURATION_MS = 3600;
/** Pieces have their drawn size in a view whose shorter side has this length. */
const REFERENCE_SIDE = 330;

/** Returns the accent and the palette, without the colors that a dark background would swallow. */
function getPieceColors({ colors, palette, scheme }: Theme): string[] {
  const visibleColors = palette.filter(
    (color) => scheme === 'light' || computeContrast(color, colors.background) >= 3,
  );
  return [colors.accent, ...visibleColors];
}

interface PieceProps extends Size {
  index: number;
  color: string | undefined;
  progress: SharedValue<number>;
}

function Piece({ index, color, progress, ...size }: PieceProps): ReactNode {
  const { shapes, gravity, motion } = CONFETTI_SPECS[useTheme().confetti];
  const shape = shapes[Math.floor(index / 2) % shapes.length];
  const trajectory = createTrajectory(index, size, gravity);
  const scale = (Math.min(size.width, size.height) / REFERENCE_SIDE) * (0.8 + 0.1 * (index % 5));
  const side = 2 * SHAPE_EXTENT * scale;
  const animatedStyle = useAnimatedStyle(() => {
    const { x, y, angle, flip, opacity } = computePiecePose(trajectory, motion, progress.get());
    return {
      opacity,
      transform: [
        { translateX: x },
        { translateY: y },
        { rotate: `${angle}rad` },
        { scaleY: flip },
      ],
    };
  });
  return (
    <Animated.View style={[styles.piece, { width: side, height: side }, animatedStyle]}>
      <SvgLayer scale={scale} extent={SHAPE_EXTENT}>
        <Path
          d={shape?.path}
          fill={shape?.strokeWidth ? 'none' : color}
          stroke={shape?.strokeWidth ? color : 'none'}
          strokeWidth={shape?.strokeWidth}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </SvgLayer>
    </Animated.View>
  );
}

const Burst = memo(function Burst(size: Size): ReactNode {
  const colors = getPieceColors(useTheme());
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(withTiming(1, { duration: DURATION_MS, easing: Easing.linear }));
  }, [progress]);
  return Array.from({ length: PIECE_COUNT }, (_, index) => (
    <Piece
      key={index}
      index={index}
      color={colors[index % colors.length]}
      progress={progress}
      {...size}
    />
  ));
});

/** Fills its parent and plays one burst from the center when it mounts. */
export function Confetti(): ReactNode {
  const isMotionReduced = useReducedMotion();
  const [size, handleLayout] = useElementSize();
  if (isMotionReduced) return null;
  return (
    <View
      aria-hidden
      style={[layerStyles.root, layerStyles.stack, styles.clip]}
      onLayout={handleLayout}
    >
      {size && size.width > 0 && size.height > 0 && <Burst {...size} />}
    </View>
  );
}

const styles = StyleSheet.create({
  clip: { overflow: 'hidden' },
  piece: { position: 'absolute', alignItems: 'center', justifyContent: 'center' },
});
