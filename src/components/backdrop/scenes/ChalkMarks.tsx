import type { ReactNode } from 'react';
import { Path } from 'react-native-svg';

import { createArcPath, createCirclePath, getNoise } from '../paths';
import { listSteps, scatterShapes, SoftLight } from './shared';
import type { SceneProps } from './types';

const CELL_SIZE = 128;

/** Doodles about 50 units across, around the origin. */
const DOODLE_PATHS = [
  // Tally marks
  'M-15 -13l1 27M-5 -14l-1 27M4 -13l1 26M14 -14l-1 28M-22 9L21 -8',
  // Star
  'M-13 18L1 -20L14 17L-20 -6L20 -7Z',
  // Noughts and crosses
  'M-8 -22l1 44M8 -22l-1 44M-22 -8l44 1M-22 8l44 -1M-20 -20l8 8m0 -8l-8 8M-4 0a4 4 0 0 0 8 0a4 4 0 0 0 -8 0M12 12l8 8m0 -8l-8 8',
  // Paper plane
  'M-22 -1L23 -17L9 18L-2 7ZM23 -17L-2 7L-5 17L2 11M-14 13q-6 9 -15 9',
  // 1 + 2
  'M-26 -6l6 -5v22M-11 0h14M-4 -7v14M11 -6c2 -8 15 -6 13 2c-1 5 -9 9 -13 15h15',
  // Right triangle
  'M-19 17L20 18L-18 -19ZM-19 9h8v8',
  // Spiral
  'M0 0c3 -3 6 2 3 5c-5 5 -12 -1 -9 -8c4 -9 18 -7 19 4c1 14 -19 19 -26 6c-7 -14 6 -28 21 -24',
  // Ringed planet
  'M-12 0a12 12 0 0 0 24 0a12 12 0 0 0 -24 0M-12 1C-36 16 -8 14 6 6S32 -14 10 -7',
  // Pi
  'M-16 -7q3 -6 9 -5h24M-5 -12q0 16 -7 25M7 -12q-3 18 0 23q4 4 8 -2',
];

/** A wiped blackboard with faint doodles. */
export function ChalkMarks(scene: SceneProps): ReactNode {
  const { width, height, focus, reach, colors, palette } = scene;
  const smears = scatterShapes(scene, 230, 7, (center, variation) =>
    createArcPath(110 + 90 * variation, -50, 25 + 30 * variation, { ...center, y: center.y + 120 }),
  );
  const doodles = listSteps(height, CELL_SIZE, 70).flatMap((y, row) =>
    listSteps(width, CELL_SIZE, row % 2 === 0 ? 8 : 62).map((x, column) => {
      const index = row * 4 + column;
      const shift = 36 * getNoise(index, 1) - 18;
      return (
        <Path
          key={`${row}:${column}`}
          d={DOODLE_PATHS[index % DOODLE_PATHS.length]}
          transform={`translate(${x + shift} ${y - shift}) rotate(${44 * getNoise(index, 2) - 22})`}
          fill="none"
          stroke={palette[index % palette.length]}
          strokeOpacity={0.14}
          strokeWidth={1.9}
          strokeLinecap="round"
          strokeLinejoin="round"
          strokeDasharray={[14, 2.2, 6, 2]}
        />
      );
    }),
  );
  return (
    <>
      <SoftLight center={focus} radius={reach * 1.2} color={colors.backgroundGlow} opacity={0.9} />
      {[64, 48, 30].map((strokeWidth) => (
        <Path
          key={strokeWidth}
          d={smears}
          fill="none"
          stroke={colors.text}
          strokeOpacity={0.009}
          strokeWidth={strokeWidth}
          strokeLinecap="round"
        />
      ))}
      <Path
        d={scatterShapes(scene, 40, 8, (center, size) =>
          createCirclePath(0.3 + 0.6 * size, center),
        )}
        fill={colors.text}
        fillOpacity={0.12}
      />
      {doodles}
    </>
  );
}
