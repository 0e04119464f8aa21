import type { ComponentType, ReactNode } from 'react';
import { Path } from 'react-native-svg';

import {
  createArcPath,
  createCirclePath,
  createLinePath,
  createRadialLinePath,
  distributeAngles,
  getNoise,
  getPolarPoint,
  GradientPath,
  ORIGIN,
} from '../../../components/backdrop';
import { mixColors, useTheme } from '../../../theme';
import { INK, PAPER, useFinish, WHITE, type TrimKind } from '../finishes';
import type { RingRadii } from '../types';

/** Returns the radius at `fraction` of the way from the ring's inner edge to its outer edge. */
function getRadiusAt({ innerRadius, outerRadius }: RingRadii, fraction: number): number {
  return innerRadius + (outerRadius - innerRadius) * fraction;
}

function createTicks(ring: RingRadii, count: number, from: number, to: number): string {
  return distributeAngles(count)
    .map((angle) => createRadialLinePath(getRadiusAt(ring, from), getRadiusAt(ring, to), angle))
    .join('');
}

function Beads(ring: RingRadii): ReactNode {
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

function Stripes(ring: RingRadii): ReactNode {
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

function Tubes(ring: RingRadii): ReactNode {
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

function Rope(ring: RingRadii): ReactNode {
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

function Ruler(ring: RingRadii): ReactNode {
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

function Sprinkles(ring: RingRadii): ReactNode {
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

function Dial(ring: RingRadii): ReactNode {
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

/** The ornament that each theme adds to a plain metal rim. */
export const RIM_TRIMS: Record<TrimKind, ComponentType<RingRadii>> = {
  beads: Beads,
  stripes: Stripes,
  tubes: Tubes,
  rope: Rope,
  ruler: Ruler,
  sprinkles: Sprinkles,
  dial: Dial,
};
