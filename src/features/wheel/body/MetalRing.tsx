import { useContext, type ReactNode } from 'react';

import {
  createCirclePath,
  GradientPath,
  ORIGIN,
  type Gradient,
  type GradientStop,
} from '../../../components/backdrop';
import { useFinish } from '../finishes';
import type { RingRadii } from '../types';
import { MiniatureContext } from './MiniatureContext';

/** On a narrower ring the bevels would be thinner than a point. */
const MIN_RELIEF_WIDTH = 2.5;

/** Returns a gradient across a disc of `radius`, from the light at its top left to its bottom right. */
export function createDiagonalGradient(radius: number, stops: readonly GradientStop[]): Gradient {
  return {
    from: { x: -radius * 0.55, y: -radius * 0.83 },
    to: { x: radius * 0.55, y: radius * 0.83 },
    stops,
  };
}

/** Returns the radius at `fraction` of the way from the ring's inner edge to its outer edge. */
export function getRadiusAt({ innerRadius, outerRadius }: RingRadii, fraction: number): number {
  return innerRadius + (outerRadius - innerRadius) * fraction;
}

/** Shades a ring as a rounded profile with a bevel on each edge. */
function RingRelief(ring: RingRadii): ReactNode {
  const { innerRadius, outerRadius } = ring;
  const { metal, gloss } = useFinish();
  const width = outerRadius - innerRadius;
  const path = createCirclePath(innerRadius + width / 2);
  const bevelWidth = Math.min(0.7, width * 0.16);
  const getOffset = (fraction: number): number => getRadiusAt(ring, fraction) / outerRadius;
  return (
    <>
      <GradientPath
        d={path}
        strokeWidth={width}
        gradient={{
          center: ORIGIN,
          radius: outerRadius,
          stops: [
            [getOffset(0), metal.shadow, 0.55],
            [getOffset(0.3), metal.shadow, 0],
            [getOffset(0.32), metal.highlight, 0],
            [getOffset(0.55), metal.highlight, gloss * 0.45],
            [getOffset(0.74), metal.highlight, 0],
            [getOffset(0.76), metal.shadow, 0],
            [1, metal.shadow, 0.5],
          ],
        }}
      />
      <GradientPath
        d={createCirclePath(outerRadius - bevelWidth / 2)}
        strokeWidth={bevelWidth}
        gradient={createDiagonalGradient(outerRadius, [
          [0, metal.highlight],
          [0.5, metal.dark],
          [1, metal.shadow],
        ])}
      />
      <GradientPath
        d={createCirclePath(innerRadius + bevelWidth / 2)}
        strokeWidth={bevelWidth}
        gradient={createDiagonalGradient(innerRadius, [
          [0, metal.shadow],
          [0.5, metal.dark],
          [1, metal.highlight],
        ])}
      />
    </>
  );
}

export function MetalRing({ innerRadius, outerRadius }: RingRadii): ReactNode {
  const { metal } = useFinish();
  const isMiniature = useContext(MiniatureContext);
  return (
    <>
      <GradientPath
        d={createCirclePath((innerRadius + outerRadius) / 2)}
        strokeWidth={outerRadius - innerRadius}
        gradient={createDiagonalGradient(outerRadius, [
          [0, metal.highlight],
          [0.1, metal.light],
          [0.3, metal.dark],
          [0.46, metal.light],
          [0.52, metal.mid],
          [0.72, metal.dark],
          [0.9, metal.mid],
          [1, metal.light],
        ])}
      />

      {!isMiniature && outerRadius - innerRadius >= MIN_RELIEF_WIDTH && (
        <RingRelief innerRadius={innerRadius} outerRadius={outerRadius} />
      )}
    </>
  );
}
