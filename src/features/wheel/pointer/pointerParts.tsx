// The pointer's parts, as SVG content with the pivot at the origin and the tip pointing down.

import type { ReactNode } from 'react';
import { Path } from 'react-native-svg';

import { createCirclePath, GradientPath } from '../../../components/backdrop';
import { mixColors } from '../../../theme';
import { createDiagonalGradient } from '../body/MetalRing';
import { BLACK, INK, PAPER, useFinish, WHITE } from '../finishes';
import { POINTER_OVERLAP, type StyleSpec } from '../styleSpecs';

export const PIVOT_RADIUS = 93;

const BRACKET_PATH =
  'M-7 -5.6H7Q8.6 -5.6 9.4 -4.2L12.6 1.8Q13.8 4.6 10.8 4.4Q0 3 -10.8 4.4Q-13.8 4.6 -12.6 1.8L-9.4 -4.2Q-8.6 -5.6 -7 -5.6Z';
const RIVET_PATH = [-9.4, 9.4].map((x) => createCirclePath(1, { x, y: 1.2 })).join('');

interface PartProps {
  spec: StyleSpec;
}

export function getBladeLength({ faceRadius }: StyleSpec): number {
  return PIVOT_RADIUS - faceRadius + POINTER_OVERLAP;
}

/** The plate that clamps the flapper to the rim. */
export function Bracket({ spec }: PartProps): ReactNode {
  const { metal } = useFinish();
  const edgeColor = spec.isPainted ? INK : metal.shadow;
  return (
    <>
      <Path d={BRACKET_PATH} fill="none" stroke={BLACK} strokeOpacity={0.16} strokeWidth={2} />
      <GradientPath
        d={BRACKET_PATH}
        gradient={createDiagonalGradient(
          9,
          spec.isPainted
            ? [
                [0, PAPER],
                [1, PAPER],
              ]
            : [
                [0, metal.highlight],
                [0.45, metal.light],
                [1, metal.dark],
              ],
        )}
      />
      <Path
        d={BRACKET_PATH}
        fill="none"
        stroke={edgeColor}
        strokeWidth={spec.isPainted ? 0.8 : 0.4}
      />
      <Path d={RIVET_PATH} fill={edgeColor} stroke={metal.highlight} strokeWidth={0.3} />
    </>
  );
}

/** The flapper: a ridged blade on a bolt. Its double outline shows on every segment color. */
export function Blade({ spec }: PartProps): ReactNode {
  const { pointer, metal } = useFinish();
  const length = getBladeLength(spec) - 1;
  const createHalf = (side: number): string =>
    `M0 -6.2L${side * 3.6} -4.6L${side * 5.8} 1.4L0 ${length}Z`;
  const outline = `M0 -6.2L3.6 -4.6L5.8 1.4L0 ${length}L-5.8 1.4L-3.6 -4.6Z`;
  const outlineProps = { d: outline, fill: 'none', strokeLinejoin: 'round' } as const;
  return (
    <>
      <Path {...outlineProps} stroke={BLACK} strokeOpacity={0.1} strokeWidth={4.2} />
      <Path {...outlineProps} stroke={BLACK} strokeOpacity={0.28} strokeWidth={2.4} />
      <Path {...outlineProps} stroke={spec.isPainted ? INK : WHITE} strokeWidth={1.6} />
      <Path d={outline} fill={mixColors(pointer, BLACK, 0.2)} />
      <GradientPath
        d={createHalf(-1)}
        gradient={{
          from: { x: 0, y: -6 },
          to: { x: 0, y: length },
          stops: [
            [0, mixColors(pointer, WHITE, 0.3)],
            [0.6, pointer],
          ],
        }}
      />
      <Path d={createCirclePath(2.5)} fill={metal.shadow} />
      <GradientPath
        d={createCirclePath(2.1)}
        gradient={{
          center: { x: -0.7, y: -0.8 },
          radius: 3,
          stops: [
            [0, WHITE],
            [0.4, metal.light],
            [1, metal.dark],
          ],
        }}
      />
    </>
  );
}
