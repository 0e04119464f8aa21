import type { ReactNode } from 'react';
import { Path } from 'react-native-svg';

import {
  createArcPath,
  createCirclePath,
  getNoise,
  getPolarPoint,
} from '../../../components/backdrop';
import { INK, PAPER } from '../finishes';

function createSpecks(radius: number, channel: number): string {
  return Array.from({ length: 110 }, (_, index) => {
    const distance = radius * Math.sqrt(getNoise(index, channel));
    const center = getPolarPoint(distance, 360 * getNoise(index, channel + 1));
    return createCirclePath(0.12 + 0.4 * getNoise(index, channel + 2) ** 3, center);
  }).join('');
}

function createScuffs(radius: number): string {
  return Array.from({ length: 46 }, (_, index) => {
    const startAngle = 360 * getNoise(index, 7);
    const distance = radius * (0.3 + 0.7 * Math.sqrt(getNoise(index, 8)));
    return createArcPath(distance, startAngle, startAngle + 5 + 22 * getNoise(index, 9));
  }).join('');
}

/** Chipped paint and the circular scuffs of years of spinning. */
export function PaperWear({ radius }: { radius: number }): ReactNode {
  return (
    <>
      <Path d={createSpecks(radius, 1)} fill={PAPER} fillOpacity={0.4} />
      <Path d={createSpecks(radius, 4)} fill={INK} fillOpacity={0.2} />
      <Path
        d={createScuffs(radius)}
        fill="none"
        stroke={PAPER}
        strokeOpacity={0.17}
        strokeWidth={0.3}
      />
    </>
  );
}
