import type { ReactNode } from 'react';
import { Path } from 'react-native-svg';

import {
  createArcPath,
  createCirclePath,
  createStarPath,
  distributeAngles,
  getPolarPoint,
  GradientPath,
  type Point,
} from '../../../components/backdrop';
import { mixColors } from '../../../theme';
import { GILT, INK, PAPER, useFinish } from '../finishes';
import { STYLE_SPECS } from '../styleSpecs';
import { createDiagonalGradient } from './MetalRing';

const { faceRadius, hubRadius } = STYLE_SPECS.retro;

const BAND_OUTER_RADIUS = 89;
const BAND_RADIUS = (faceRadius + BAND_OUTER_RADIUS) / 2;
const SCALLOP_COUNT = 32;
const SCALLOP_RADIUS = 8.6;

/** Half discs on every second position around the band. */
function createScallops(startAngle: number, radius: number): string {
  return distributeAngles(SCALLOP_COUNT / 2, startAngle)
    .map((angle) => {
      const center = getPolarPoint(BAND_OUTER_RADIUS - 1, angle);
      return `${createArcPath(radius, angle - 95, angle + 95, center)}Z`;
    })
    .join('');
}

function createOnCircle(
  count: number,
  startAngle: number,
  radius: number,
  createShape: (center: Point) => string,
): string {
  return distributeAngles(count, startAngle)
    .map((angle) => createShape(getPolarPoint(radius, angle)))
    .join('');
}

const SCALLOP_STEP = 360 / SCALLOP_COUNT;
const OUTLINE = { stroke: INK, strokeWidth: 0.8, strokeLinejoin: 'round' } as const;

function Rosette(): ReactNode {
  const { paint, emblemPath } = useFinish();
  const petals = createOnCircle(14, 0, hubRadius - 2.4, (center) => createCirclePath(2.8, center));
  return (
    <>
      <Path d={petals} fill={GILT} {...OUTLINE} strokeWidth={0.6} />
      <Path d={createCirclePath(hubRadius - 2.8)} fill={paint} {...OUTLINE} />
      <Path d={createCirclePath(hubRadius - 5.4)} fill={PAPER} {...OUTLINE} strokeWidth={0.5} />
      <Path d={emblemPath} fill={paint} {...OUTLINE} strokeWidth={0.4} />
    </>
  );
}

export function RetroBody(): ReactNode {
  const { paint } = useFinish();
  const bandPath = createCirclePath(BAND_RADIUS);
  const bandWidth = BAND_OUTER_RADIUS - faceRadius;
  const stars = createOnCircle(16, SCALLOP_STEP, BAND_RADIUS, (center) =>
    createStarPath(5, 2.5, 1.05, center),
  );
  const dots = createOnCircle(32, SCALLOP_STEP / 2, BAND_RADIUS, (center) =>
    createCirclePath(0.6, center),
  );
  const studs = createOnCircle(16, 0, BAND_RADIUS, (center) => createCirclePath(1.2, center));
  return (
    <>
      <Path d={createScallops(0, SCALLOP_RADIUS)} fill={paint} {...OUTLINE} />
      <Path d={createScallops(SCALLOP_STEP, SCALLOP_RADIUS)} fill={PAPER} {...OUTLINE} />
      <Path
        d={createScallops(0, SCALLOP_RADIUS - 2.4)}
        fill="none"
        stroke={PAPER}
        strokeWidth={0.5}
      />
      <Path
        d={createScallops(SCALLOP_STEP, SCALLOP_RADIUS - 2.4)}
        fill="none"
        stroke={paint}
        strokeWidth={0.5}
      />
      <Path d={bandPath} fill="none" stroke={INK} strokeWidth={bandWidth + 1} />
      <Path d={bandPath} fill="none" stroke={GILT} strokeWidth={bandWidth - 0.8} />
      <GradientPath
        d={bandPath}
        strokeWidth={bandWidth - 3}
        gradient={createDiagonalGradient(BAND_RADIUS, [
          [0, mixColors(paint, INK, 0.08)],
          [1, mixColors(paint, INK, 0.36)],
        ])}
      />
      <Path d={stars + dots} fill={PAPER} />
      <Path d={studs} fill={GILT} />
      <Rosette />
    </>
  );
}
