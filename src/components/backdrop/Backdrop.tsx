import { memo, type ComponentType, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import { useTheme, type BackdropKind } from '../../theme';
import { useElementSize } from '../useElementSize';
import type { Point } from './paths';
import { ChalkMarks } from './scenes/ChalkMarks';
import { FineGrid } from './scenes/FineGrid';
import { HorizonGrid } from './scenes/HorizonGrid';
import { Ripples } from './scenes/Ripples';
import { SoftDots } from './scenes/SoftDots';
import { Spotlight } from './scenes/Spotlight';
import { Sunburst } from './scenes/Sunburst';
import type { SceneProps } from './scenes/types';

const SCENES: Record<BackdropKind, ComponentType<SceneProps>> = {
  spotlight: Spotlight,
  sunburst: Sunburst,
  horizonGrid: HorizonGrid,
  ripples: Ripples,
  chalkMarks: ChalkMarks,
  softDots: SoftDots,
  fineGrid: FineGrid,
};

const DEFAULT_FOCUS: Point = { x: 0.5, y: 0.42 };
const PHONE_WIDTH = 390;

interface SceneDrawingProps {
  width: number;
  height: number;
  focusX: number;
  focusY: number;
}

const SceneDrawing = memo(function SceneDrawing({
  focusX,
  focusY,
  ...size
}: SceneDrawingProps): ReactNode {
  const { backdrop, colors, palette } = useTheme();
  const Scene = SCENES[backdrop];
  // Patterns scale more slowly than the view, so they stay legible on a tile and fine on a TV.
  const scale = (Math.min(size.width, size.height) / PHONE_WIDTH) ** 0.6;
  const width = Math.ceil(size.width / scale);
  const height = Math.ceil(size.height / scale);
  const reach = Math.hypot(
    width * Math.max(focusX, 1 - focusX),
    height * Math.max(focusY, 1 - focusY),
  );
  return (
    <Svg width="100%" height="100%" viewBox={`0 0 ${width} ${height}`} preserveAspectRatio="none">
      <Scene
        width={width}
        height={height}
        focus={{ x: width * focusX, y: height * focusY }}
        reach={reach}
        colors={colors}
        palette={palette}
      />
    </Svg>
  );
});

interface BackdropProps {
  /** Where the wheel sits, as fractions of the width (from the physical left) and the height. */
  focus?: Point;
  /** `subtle` is for lists and forms. */
  intensity?: 'stage' | 'subtle';
}

/** The theme's static background. It fills its parent. */
export function Backdrop({ focus = DEFAULT_FOCUS, intensity = 'stage' }: BackdropProps): ReactNode {
  const { colors } = useTheme();
  const [size, handleLayout] = useElementSize();
  return (
    <View
      aria-hidden
      style={[styles.root, { backgroundColor: colors.background }]}
      onLayout={handleLayout}
    >
      <View style={[StyleSheet.absoluteFill, styles[intensity]]}>
        {size && size.width > 0 && size.height > 0 && (
          <SceneDrawing {...size} focusX={focus.x} focusY={focus.y} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  root: { ...StyleSheet.absoluteFill, overflow: 'hidden', pointerEvents: 'none' },
  stage: { opacity: 1 },
  subtle: { opacity: 0.36 },
});
