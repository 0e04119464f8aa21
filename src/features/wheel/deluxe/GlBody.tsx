import { GLView, type ExpoWebGLRenderingContext } from 'expo-gl';
import { useEffect, useLayoutEffect, useRef, useState, type ReactNode } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { BODY_EXTENT } from '../body/svgBodies';
import { useFinish } from '../finishes';
import { layerStyles } from '../SvgLayer';
import type * as RendererModule from './createBodyRenderer';
import { advanceHighlight, type Highlight } from './highlightMotion';

/** The highlight is soft and slow, so about 30 frames a second look smooth. */
const MIN_FRAME_INTERVAL_MS = 30;

/** Metro evaluates a module at its first `require`, so `three` costs nothing until a context exists. */
function loadRendererModule(): typeof RendererModule {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- an import would run at launch
  return require('./createBodyRenderer');
}

interface GlBodyProps {
  scale: number;
  isSpinning: boolean;
}

export function GlBody({ scale, isSpinning }: GlBodyProps): ReactNode {
  const finish = useFinish();
  const isMotionReduced = useReducedMotion();
  const [gl, setGl] = useState<ExpoWebGLRenderingContext | null>(null);
  const [hasLayout, setHasLayout] = useState(false);
  const rendererRef = useRef<RendererModule.BodyRenderer | null>(null);
  const highlightRef = useRef<Highlight>({ angle: 0, speed: 0 });
  const isDriven = isSpinning && !isMotionReduced;

  // Android creates a new context each time the view is attached again.
  useLayoutEffect(() => {
    if (!gl) return;
    const renderer = loadRendererModule().createBodyRenderer(gl);
    rendererRef.current = renderer;
    return renderer.dispose;
  }, [gl]);

  // Draws one frame after each change, and continues only while the highlight moves.
  useEffect(() => {
    if (!gl || !hasLayout) return;
    let drawTime: number | null = null;
    let frameId = requestAnimationFrame(function drawFrame(time) {
      if (drawTime === null || time - drawTime >= MIN_FRAME_INTERVAL_MS) {
        highlightRef.current = advanceHighlight(
          highlightRef.current,
          time - (drawTime ?? time),
          isDriven,
        );
        rendererRef.current?.render(finish, highlightRef.current.angle);
        drawTime = time;
      }
      if (isDriven || highlightRef.current.speed > 0) frameId = requestAnimationFrame(drawFrame);
    });
    return () => cancelAnimationFrame(frameId);
  }, [finish, gl, hasLayout, isDriven]);

  const side = 2 * BODY_EXTENT * scale;
  return (
    <GLView
      style={[layerStyles.centered, { width: side, height: side }]}
      onContextCreate={setGl}
      onLayout={() => setHasLayout(true)}
    />
  );
}
