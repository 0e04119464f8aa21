import type { ReactNode } from 'react';
import { Path } from 'react-native-svg';

import { createArcPath, createCirclePath, createPolygonPath, getNoise } from '../paths';
import { listSteps, scatterShapes, SoftLight, VerticalFade } from './shared';
import type { SceneProps } from './types';

const AQUA = '#5EE0C8';
const WAVE_LENGTH = 260;

function createWave({ width, height }: SceneProps, y: number, phase: number): string {
  const halfLength = WAVE_LENGTH / 2;
  const crests = listSteps(width + WAVE_LENGTH, halfLength, 0).map(() => `t${halfLength} 0`);
  return `M${-phase} ${height}V${y}q${halfLength / 2} -20 ${halfLength} 0${crests.join('')}V${height}Z`;
}

/** Rings on water, with shafts of light, bubbles and a swell along the bottom. */
export function Ripples(scene: SceneProps): ReactNode {
  const { width, height, focus, reach, colors } = scene;
  const ringRadii = Array.from(
    { length: 20 },
    (_, index) => 90 + index * 24 + index ** 2 * 1.6,
  ).filter((radius) => radius < reach);
  const rings = ringRadii.map((radius) => createCirclePath(radius, focus)).join('');
  const shafts = listSteps(width + 100, 120, 40).map((x, index) => {
    const shaftWidth = 18 + 40 * getNoise(index, 2);
    return createPolygonPath(
      { x, y: 0 },
      { x: x + shaftWidth, y: 0 },
      { x: x - 110 + shaftWidth * 2, y: 460 },
      { x: x - 130, y: 460 },
    );
  });
  const bubbles = scatterShapes(scene, 135, 6, (center, size) => {
    const radius = 2.5 + 7 * size ** 2;
    return createCirclePath(radius, center) + createArcPath(radius * 0.6, 280, 340, center);
  });
  return (
    <>
      <SoftLight center={focus} radius={reach * 1.1} color={colors.backgroundGlow} opacity={0.8} />
      <VerticalFade d={shafts.join('')} color={AQUA} opacity={0.1} fromY={0} toY={420} />
      <SoftLight
        d={rings}
        strokeWidth={9}
        center={focus}
        radius={reach * 1.25}
        color={AQUA}
        opacity={0.04}
      />
      <SoftLight
        d={rings}
        strokeWidth={1.2}
        center={focus}
        radius={reach * 1.25}
        color={AQUA}
        opacity={0.17}
      />
      {[0.8, 0.86, 0.92].map((level, index) => (
        <Path
          key={level}
          d={createWave(scene, height * level, index * 85)}
          fill={colors.backgroundGlow}
          fillOpacity={0.22}
        />
      ))}
      <Path
        d={bubbles}
        fill="none"
        stroke={colors.rimLight}
        strokeOpacity={0.2}
        strokeLinecap="round"
      />
    </>
  );
}
