import type { ReactNode } from 'react';
import { Path } from 'react-native-svg';

import {
  createArcPath,
  createCirclePath,
  createLinePath,
  createRadialLinePath,
  distributeAngles,
  getNoise,
  getPolarPoint,
} from '../../../components/backdrop';
import { INK, useFinish, WHITE } from '../finishes';
import type { RingRadii } from '../types';
import { getRadiusAt } from './MetalRing';

function createTicks(ring: RingRadii, count: number, from: number, to: number): string {
  return distributeAngles(count)
    .map((angle) => createRadialLinePath(getRadiusAt(ring, from), getRadiusAt(ring, to), angle))
    .join('');
}

export function Beads(ring: RingRadii): ReactNode {
  const { metal } = useFinish();
  const radius = getRadiusAt(ring, 0.5);
  const createBeads = (beadRadius: number, shift: number): string =>
    distributeAngles(96)
      .map((angle) => {
        const { x, y } = getPolarPoint(radius, angle);
        return createCirclePath(beadRadius, { x: x - shift, y: y - shift });
      })
      .join('');
  return (
    <>
      <Path d={createBeads(1.05, -0.15)} fill={metal.shadow} fillOpacity={0.55} />
      <Path d={createBeads(0.75, 0.15)} fill={metal.highlight} />
    </>
  );
}

export function Rope(ring: RingRadii): ReactNode {
  const { metal } = useFinish();
  const createStrands = (startAngle: number): string =>
    distributeAngles(90, startAngle)
      .map((angle) =>
        createLinePath(
          getPolarPoint(getRadiusAt(ring, 0.12), angle),
          getPolarPoint(getRadiusAt(ring, 0.34), angle + 1.5),
          getPolarPoint(getRadiusAt(ring, 0.66), angle + 2.5),
          getPolarPoint(getRadiusAt(ring, 0.88), angle + 4),
        ),
      )
      .join('');
  return (
    <>
      <Path
        d={createStrands(0)}
        fill="none"
        stroke={metal.shadow}
        strokeOpacity={0.45}
        strokeWidth={0.6}
      />
      <Path
        d={createStrands(0.8)}
        fill="none"
        stroke={WHITE}
        strokeOpacity={0.5}
        strokeWidth={0.6}
      />
    </>
  );
}

export function Ruler(ring: RingRadii): ReactNode {
  const { metal } = useFinish();
  const grain = distributeAngles(44).map((angle, index) => {
    const radius = getRadiusAt(ring, 0.12 + 0.76 * getNoise(index, 1));
    return createArcPath(radius, angle, angle + 14 + 40 * getNoise(index, 2));
  });
  return (
    <>
      <Path
        d={grain.join('')}
        fill="none"
        stroke={metal.shadow}
        strokeOpacity={0.24}
        strokeWidth={0.3}
      />
      <Path
        d={createTicks(ring, 120, 0.05, 0.36) + createTicks(ring, 24, 0.05, 0.66)}
        fill="none"
        stroke={INK}
        strokeOpacity={0.75}
        strokeWidth={0.4}
      />
    </>
  );
}

export function Dial(ring: RingRadii): ReactNode {
  return (
    <>
      <Path
        d={createTicks(ring, 120, 0.34, 0.66)}
        fill="none"
        stroke={WHITE}
        strokeOpacity={0.5}
        strokeWidth={0.3}
      />
      <Path d={createTicks(ring, 12, 0.2, 0.8)} fill="none" stroke={WHITE} strokeWidth={0.8} />
    </>
  );
}
