import { memo, type ReactNode } from 'react';

import type { WheelStyle } from '../../../domain/wheelContent';
import { GlBody } from '../deluxe/GlBody';
import { GlErrorBoundary } from '../deluxe/GlErrorBoundary';
import { BulbLights } from '../effects/BulbLights';
import { STYLE_SPECS } from '../styleSpecs';
import { SvgLayer } from '../SvgLayer';
import type { WheelPhase } from '../types';
import { FaceShading } from './FaceShading';
import { BODY_EXTENT, SVG_BODIES } from './svgBodies';

interface BodyDrawingProps {
  wheelStyle: WheelStyle;
  scale: number;
}

const BodyDrawing = memo(function BodyDrawing({ wheelStyle, scale }: BodyDrawingProps): ReactNode {
  const Body = SVG_BODIES[wheelStyle];
  return (
    <SvgLayer scale={scale} extent={BODY_EXTENT}>
      <FaceShading spec={STYLE_SPECS[wheelStyle]} />
      <Body />
    </SvgLayer>
  );
});

interface WheelBodyProps {
  wheelStyle: WheelStyle;
  scale: number;
  phase: WheelPhase;
}

/**
 * The parts above the face that do not turn. The GL body covers the SVG body, which therefore shows
 * whenever there is no context: before the first frame, after a failure, or while Android recreates it.
 */
export function WheelBody({ wheelStyle, scale, phase }: WheelBodyProps): ReactNode {
  return (
    <>
      <BodyDrawing wheelStyle={wheelStyle} scale={scale} />
      {wheelStyle === 'deluxe3d' && (
        <GlErrorBoundary>
          {/* A native context keeps the size that it was created with. */}
          <GlBody key={scale} scale={scale} isSpinning={phase === 'spinning'} />
        </GlErrorBoundary>
      )}
      {wheelStyle === 'pegboard' && <BulbLights scale={scale} phase={phase} />}
    </>
  );
}
