import type { ReactNode } from 'react';
import { Path } from 'react-native-svg';

import {
  createArcPath,
  createCirclePath,
  createLinePath,
  distributeAngles,
  getNoise,
  getPolarPoint,
  GradientPath,
  ORIGIN,
} from '../../../components/backdrop';
import { mixColors, useTheme } from '../../../theme';
import { INK, PAPER, useFinish, WHITE } from '../finishes';
import type { RingRadii } from '../types';
import { getRadiusAt } from './MetalRing';

export function Stripes(ring: RingRadii): ReactNode {
  const { paint } = useFinish();
  const radius = getRadiusAt(ring, 0.5);
  const width = (ring.outerRadius - ring.innerRadius) * 0.52;
  const stripes = distributeAngles(24).map((angle) => createArcPath(radius, angle, angle + 7.5));
  return (
    <>
      <Path
        d={createCirclePath(radius)}
        fill="none"
        stroke={INK}
        strokeOpacity={0.45}
        strokeWidth={width + 0.6}
      />
      <Path d={createCirclePath(radius)} fill="none" stroke={PAPER} strokeWidth={width} />
      <Path d={stripes.join('')} fill="none" stroke={paint} strokeWidth={width} />
    </>
  );
}

function Tube({ radius, color }: { radius: number; color: string }): ReactNode {
  const spread = 3.6;
  const getOffset = (distance: number): number => (radius + distance) / (radius + spread);
  return (
    <>
      <GradientPath
        d={createCirclePath(radius)}
        strokeWidth={spread * 2}
        gradient={{
          center: ORIGIN,
          radius: radius + spread,
          stops: [
            [getOffset(-spread), color, 0],
            [getOffset(-1.3), color, 0.35],
            [getOffset(0), color],
            [getOffset(1.3), color, 0.35],
            [1, color, 0],
          ],
        }}
      />
      <Path
        d={createCirclePath(radius)}
        fill="none"
        stroke={mixColors(color, WHITE, 0.7)}
        strokeWidth={0.7}
      />
    </>
  );
}

export function Tubes(ring: RingRadii): ReactNode {
  const { enamel, bulb } = useFinish();
  const width = ring.outerRadius - ring.innerRadius;
  return (
    <>
      <Path
        d={createCirclePath(getRadiusAt(ring, 0.5))}
        fill="none"
        stroke={enamel}
        strokeWidth={width}
      />
      <Tube radius={getRadiusAt(ring, 0.9)} color="#FF2FC0" />
      <Tube radius={getRadiusAt(ring, 0.18)} color={bulb} />
    </>
  );
}

export function Sprinkles(ring: RingRadii): ReactNode {
  const { palette } = useTheme();
  const colors = palette.slice(0, 5);
  return colors.map((color, colorIndex) => {
    const sprinkles = distributeAngles(11, (colorIndex * 360) / 55).map((angle, index) => {
      const center = getPolarPoint(
        getRadiusAt(ring, 0.42 + 0.18 * getNoise(index, colorIndex)),
        angle,
      );
      const direction = 180 * getNoise(index, colorIndex + 9);
      return createLinePath(
        getPolarPoint(1.1, direction, center),
        getPolarPoint(-1.1, direction, center),
      );
    });
    return (
      <Path
        key={color}
        d={sprinkles.join('')}
        fill="none"
        stroke={mixColors(color, INK, 0.08)}
        strokeWidth={1.3}
        strokeLinecap="round"
      />
    );
  });
}
