import type { ReactNode } from 'react';
import { Path } from 'react-native-svg';

import { createCirclePath } from '../paths';
import { listSteps, SoftLight } from './shared';
import type { SceneProps } from './types';

const DOT_SPACING = 46;
const DOT_COLOR_COUNT = 5;
const CORNERS = [
  { x: 0, y: 0.04, colorIndex: 1 },
  { x: 1, y: 0.14, colorIndex: 2 },
  { x: 0, y: 0.86, colorIndex: 3 },
  { x: 1, y: 0.96, colorIndex: 5 },
];

/** Pastel washes under polka dots in the palette's colors. */
export function SoftDots({ width, height, focus, reach, colors, palette }: SceneProps): ReactNode {
  const dots = listSteps(height, DOT_SPACING * 0.866, 16).flatMap((y, row) =>
    listSteps(width, DOT_SPACING, focus.x + (row % 2) * (DOT_SPACING / 2)).map((x, column) => ({
      colorIndex: (row * 2 + column) % DOT_COLOR_COUNT,
      path: createCirclePath(row % 2 === 0 ? 5 : 3, { x, y }),
    })),
  );
  return (
    <>
      {CORNERS.map(({ x, y, colorIndex }) => (
        <SoftLight
          key={colorIndex}
          center={{ x: x * width, y: y * height }}
          radius={reach * 0.6}
          color={palette[colorIndex] ?? colors.backgroundGlow}
          opacity={0.24}
        />
      ))}
      <SoftLight center={focus} radius={reach * 0.8} color={colors.backgroundGlow} />
      {palette.slice(0, DOT_COLOR_COUNT).map((color, index) => (
        <Path
          key={color}
          d={dots.map(({ colorIndex, path }) => (colorIndex === index ? path : '')).join('')}
          fill={color}
          fillOpacity={0.24}
        />
      ))}
    </>
  );
}
