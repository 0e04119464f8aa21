import { memo, useState, type ReactNode } from 'react';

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
  showsBody: boolean;
}

const BodyDrawing = memo(function BodyDrawing({
  wheelStyle,
  scale,
  showsBody,
}: BodyDrawingProps): ReactNode {
  const Body = SVG_BODIES[wheelStyle];
  return (
    <SvgLayer scale={scale} extent={BODY_EXTENT}>
      <FaceShading spec={STYLE_SPECS[wheelStyle]} />
      {showsBody && <Body />}
    </SvgLayer>
  );
});

interface WheelBodyProps {
  wheelStyle: WheelStyle;
  scale: number;
  phase: WheelPhase;
}

/** The parts above the face that do not turn. */
export function WheelBody({ wheelStyle, scale, phase }: WheelBodyProps): ReactNode {
  const [isGlDrawn, setIsGlDrawn] = useState(false);
  return (
    <>
      <BodyDrawing wheelStyle={wheelStyle} scale={scale} showsBody={!isGlDrawn} />
      {wheelStyle === 'deluxe3d' && (
        <GlErrorBoundary>
          {/* A native context keeps the size that it was created with. */}
          <GlBody
            key={scale}
            scale={scale}
            isSpinning={phase === 'spinning'}
            onDrawnChange={setIsGlDrawn}
          />
        </GlErrorBoundary>
      )}
      {wheelStyle === 'pegboard' && <BulbLights scale={scale} phase={phase} />}
    </>
  );
}
