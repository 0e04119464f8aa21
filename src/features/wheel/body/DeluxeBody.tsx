import type { ReactNode } from 'react';
import { Path } from 'react-native-svg';

import {
  createCirclePath,
  createStarPath,
  distributeAngles,
  getPolarPoint,
  GradientPath,
  toRadians,
} from '../../../components/backdrop';
import { useFinish, WHITE } from '../finishes';
import {
  BODY_RADIUS,
  DELUXE_DEPTH,
  DELUXE_GEM_COUNT,
  DELUXE_TILT_ANGLE,
  STYLE_SPECS,
} from '../styleSpecs';
import { ChannelRim } from './ChannelRim';
import { MetalRing } from './MetalRing';

const { faceRadius, hubRadius } = STYLE_SPECS.deluxe3d;
/** Height of the visible side wall, before the tilt. It is short enough for the GL body to cover. */
const WALL_HEIGHT = (DELUXE_DEPTH - 5) * Math.tan(toRadians(DELUXE_TILT_ANGLE));
const WALL_PATH = [
  `M${-BODY_RADIUS} 0v${WALL_HEIGHT}`,
  `a${BODY_RADIUS} ${BODY_RADIUS} 0 0 0 ${2 * BODY_RADIUS} 0v${-WALL_HEIGHT}h-1`,
  `A${BODY_RADIUS - 1} ${BODY_RADIUS - 1} 0 0 1 ${1 - BODY_RADIUS} 0Z`,
].join('');
const GEM_PATH = distributeAngles(DELUXE_GEM_COUNT, 180 / DELUXE_GEM_COUNT)
  .map((angle) => createStarPath(4, 3.4, 3.4, getPolarPoint((faceRadius + BODY_RADIUS) / 2, angle)))
  .join('');

/** The Deluxe body in SVG, for thumbnails and for a device without a GL context. */
export function DeluxeBody(): ReactNode {
  const { metal, pointer } = useFinish();
  const domeRadius = hubRadius - 2.5;
  return (
    <>
      <GradientPath
        d={WALL_PATH}
        gradient={{
          from: { x: -BODY_RADIUS, y: 0 },
          to: { x: BODY_RADIUS, y: 0 },
          stops: [
            [0, metal.shadow],
            [0.18, metal.dark],
            [0.32, metal.light],
            [0.5, metal.dark],
            [0.72, metal.shadow],
            [0.88, metal.dark],
            [1, metal.shadow],
          ],
        }}
      />
      <ChannelRim innerRadius={faceRadius} outerRadius={BODY_RADIUS} edgeWidth={5} />
      <Path d={GEM_PATH} fill={pointer} stroke={metal.light} strokeWidth={0.9} />
      <MetalRing innerRadius={domeRadius - 1} outerRadius={hubRadius} />
      <GradientPath
        d={createCirclePath(domeRadius, { x: 0, y: -1 })}
        gradient={{
          center: { x: -3.5, y: -6.5 },
          radius: domeRadius * 1.6,
          stops: [
            [0, WHITE],
            [0.22, metal.light],
            [0.65, metal.dark],
            [1, metal.shadow],
          ],
        }}
      />
      <Path
        d={createStarPath(4, 5, 5, { x: 0, y: -3 })}
        fill={pointer}
        stroke={metal.light}
        strokeWidth={0.9}
      />
    </>
  );
}
