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
import { BODY_RADIUS, DELUXE_DEPTH, DELUXE_TILT_ANGLE, STYLE_SPECS } from '../styleSpecs';
import { ChannelRim } from './ChannelRim';
import { MetalRing } from './MetalRing';

const { faceRadius, hubRadius } = STYLE_SPECS.deluxe3d;
/** Height of the visible side wall, before the parent's vertical scale. */
const WALL_HEIGHT = DELUXE_DEPTH * Math.tan(toRadians(DELUXE_TILT_ANGLE));
const WALL_PATH = [
  `M${-BODY_RADIUS} 0v${WALL_HEIGHT}`,
  `a${BODY_RADIUS} ${BODY_RADIUS} 0 0 0 ${2 * BODY_RADIUS} 0v${-WALL_HEIGHT}h-1`,
  `A${BODY_RADIUS - 1} ${BODY_RADIUS - 1} 0 0 1 ${1 - BODY_RADIUS} 0Z`,
].join('');
const GEM_PATH = distributeAngles(24, 7.5)
  .map((angle) => createStarPath(4, 2.6, 1.7, getPolarPoint((faceRadius + BODY_RADIUS) / 2, angle)))
  .join('');

/** The Deluxe body in SVG, for thumbnails and until a GL context has drawn. */
export function DeluxeBody(): ReactNode {
  const { metal } = useFinish();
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
      <Path d={GEM_PATH} fill={metal.highlight} />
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
    </>
  );
}
