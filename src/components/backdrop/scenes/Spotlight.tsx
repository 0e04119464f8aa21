import type { ReactNode } from 'react';
import { Path } from 'react-native-svg';

import {
  createCirclePath,
  createPolygonPath,
  createSparklePath,
  getPolarPoint,
  type Point,
} from '../paths';
import { scatterShapes, SoftLight, VerticalFade } from './shared';
import type { SceneProps } from './types';

/** Nested cones of these relative widths give a beam its soft edge. */
const BEAM_WIDTHS = [1, 0.88, 0.66];
const BEAM_COLOR = '#A48CFF';

/** On the wheel's diagonals, where no text is: beside a title, a sparkle looks like an icon. */
const SPARKLES = [
  { distance: 228, angle: 48, radius: 8 },
  { distance: 212, angle: 57, radius: 4 },
  { distance: 232, angle: 133, radius: 5 },
  { distance: 226, angle: 229, radius: 7 },
  { distance: 238, angle: 222, radius: 3.5 },
  { distance: 222, angle: 309, radius: 5 },
];

function createBeam(source: Point, target: Point, halfWidth: number): string {
  const end = { x: 2 * target.x - source.x, y: 2 * target.y - source.y };
  return createPolygonPath(
    source,
    { ...end, x: end.x - halfWidth },
    { ...end, x: end.x + halfWidth },
  );
}

/** Crossing stage beams, with gold dust in the air. */
export function Spotlight(scene: SceneProps): ReactNode {
  const { width, height, focus, reach, colors, palette } = scene;
  const sources = [-1, 1].map((side) => ({ x: focus.x + side * 200, y: -40 }));
  const floorY = height * 0.68;
  const floorPath = `M0 ${floorY}H${width}V${height}H0Z`;
  return (
    <>
      <SoftLight center={focus} radius={reach} color={colors.backgroundGlow} />
      <VerticalFade
        d={floorPath}
        color={palette[0] ?? colors.accent}
        opacity={0.16}
        fromY={height}
        toY={floorY}
      />
      {sources.flatMap((source) =>
        BEAM_WIDTHS.map((beamWidth) => (
          <VerticalFade
            key={`${source.x}:${beamWidth}`}
            d={createBeam(source, focus, 250 * beamWidth)}
            color={BEAM_COLOR}
            opacity={0.075}
            fromY={source.y}
            toY={focus.y * 1.9}
          />
        )),
      )}
      <Path
        d={scatterShapes(scene, 130, 1, (center, size) =>
          createCirclePath(3 + 10 * size ** 2, center),
        )}
        fill={colors.accent}
        fillOpacity={0.05}
      />
      <Path
        d={scatterShapes(scene, 62, 2, (center, size) =>
          createCirclePath(0.4 + 0.8 * size, center),
        )}
        fill={colors.accent}
        fillOpacity={0.34}
      />
      <Path
        d={SPARKLES.map(({ distance, angle, radius }) =>
          createSparklePath(radius, getPolarPoint(distance, angle, focus)),
        ).join('')}
        fill={colors.rimLight}
        fillOpacity={0.3}
      />
    </>
  );
}
