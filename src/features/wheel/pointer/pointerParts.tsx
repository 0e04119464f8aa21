// The pointer's parts, as SVG content with the pivot at the origin and the tip pointing down.

import type { ReactNode } from 'react';
import { Path } from 'react-native-svg';

import { createCirclePath, GradientPath } from '../../../components/backdrop';
import { mixColors } from '../../../theme';
import { BLACK, GILT, INK, PAPER, useFinish, WHITE } from '../finishes';
import { POINTER_OVERLAP, type StyleSpec } from '../styleSpecs';

/** Distance from the hub to the pivot. */
export const PIVOT_RADIUS = 95;

const BRACKET_PATH =
  'M-8 -4.2Q0 -5 8 -4.2Q10 -4 10.8 -2.4L12.2 0.8Q13 3 10.6 2.9Q0 2.2 -10.6 2.9Q-13 3 -12.2 0.8L-10.8 -2.4Q-10 -4 -8 -4.2Z';
const SCREW_CENTERS = [-7.4, 7.4].map((x) => ({ x, y: -0.6 }));
const SCREW_PATH = SCREW_CENTERS.map((center) => createCirclePath(1.15, center)).join('');
const SLOT_PATH = SCREW_CENTERS.map(({ x, y }) => `M${x - 0.7} ${y + 0.5}l1.4 -1`).join('');

interface PartProps {
  spec: StyleSpec;
}

export function getBladeLength({ faceRadius }: StyleSpec): number {
  return PIVOT_RADIUS - faceRadius + POINTER_OVERLAP;
}

/** The plate that is screwed to the rim and covers the blade's hinge. */
export function Bracket({ spec }: PartProps): ReactNode {
  const { metal } = useFinish();
  const tones = spec.isPainted ? { highlight: PAPER, light: GILT, dark: GILT, shadow: INK } : metal;
  return (
    <>
      <Path d={BRACKET_PATH} transform="translate(0 0.9)" fill={BLACK} fillOpacity={0.3} />
      <GradientPath
        d={BRACKET_PATH}
        gradient={{
          from: { x: 0, y: -4.6 },
          to: { x: 0, y: 3 },
          stops: [
            [0, tones.highlight],
            [0.4, tones.light],
            [1, tones.dark],
          ],
        }}
      />
      <Path
        d={BRACKET_PATH}
        fill="none"
        stroke={tones.shadow}
        strokeWidth={spec.isPainted ? 0.8 : 0.35}
      />
      <Path d={SCREW_PATH} fill={tones.highlight} />
      <Path d={SCREW_PATH + SLOT_PATH} fill="none" stroke={tones.shadow} strokeWidth={0.35} />
    </>
  );
}

/** The flapper: a ridged blade. Its light and dark outlines show on every segment color. */
export function Blade({ spec }: PartProps): ReactNode {
  const { pointer } = useFinish();
  const length = getBladeLength(spec) - 0.8;
  const litHalf = `M0 -1H-4L-5.8 3.6L0 ${length}Z`;
  const outline = `M4 -1H-4L-5.8 3.6L0 ${length}L5.8 3.6Z`;
  const outlineProps = { d: outline, fill: 'none', strokeLinejoin: 'round' } as const;
  return (
    <>
      <Path {...outlineProps} stroke={BLACK} strokeOpacity={0.1} strokeWidth={3.8} />
      <Path {...outlineProps} stroke={BLACK} strokeOpacity={0.28} strokeWidth={2.3} />
      <Path {...outlineProps} stroke={spec.isPainted ? INK : WHITE} strokeWidth={1.5} />
      <Path d={outline} fill={mixColors(pointer, BLACK, 0.18)} />
      <GradientPath
        d={litHalf}
        gradient={{
          from: { x: 0, y: 0 },
          to: { x: 0, y: length },
          stops: [
            [0, mixColors(pointer, WHITE, 0.3)],
            [0.7, pointer],
          ],
        }}
      />
    </>
  );
}
