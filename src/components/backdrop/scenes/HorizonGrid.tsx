import type { ReactNode } from 'react';
import { Path } from 'react-native-svg';

import { createCirclePath, createLinePath, getNoise } from '../paths';
import { listSteps, scatterShapes, SoftLight, VerticalFade } from './shared';
import type { SceneProps } from './types';

const MAGENTA = '#FF2FC0';
const ROW_COUNT = 11;
const COLUMN_WIDTH = 22;
/** How much wider a column is at the bottom edge than at the horizon. */
const PERSPECTIVE = 6;

/** A glowing floor grid that runs to a ridge on the horizon, under stars. */
export function HorizonGrid(scene: SceneProps): ReactNode {
  const { width, height, focus, reach, colors } = scene;
  const horizon = focus.y + (height - focus.y) * 0.3;
  const rows = Array.from({ length: ROW_COUNT }, (_, index) => {
    const y = horizon + (height - horizon) * ((index + 1) / (ROW_COUNT - 0.4)) ** 2.2;
    return createLinePath({ x: 0, y }, { x: width, y });
  });
  const columns = listSteps(width, COLUMN_WIDTH, focus.x).map((x) =>
    createLinePath({ x, y: horizon }, { x: focus.x + (x - focus.x) * PERSPECTIVE, y: height }),
  );
  const ridge = createLinePath(
    { x: -60, y: horizon },
    ...listSteps(width, 34, 0).map((x, index) => ({
      x,
      y: horizon - (index % 2 === 0 ? 6 : 26) - 28 * getNoise(index, 3),
    })),
    { x: width + 60, y: horizon },
  );
  const horizonPath = createLinePath({ x: 0, y: horizon }, { x: width, y: horizon });
  return (
    <>
      <SoftLight center={focus} radius={reach} color={colors.backgroundGlow} />
      <VerticalFade
        d={`M0 0H${width}V${horizon}H0Z`}
        color={MAGENTA}
        opacity={0.26}
        fromY={horizon}
        toY={horizon - 230}
      />
      <Path
        d={scatterShapes(scene, 58, 5, (center, size) =>
          center.y < horizon ? createCirclePath(0.4 + 0.7 * size, center) : '',
        )}
        fill={colors.text}
        fillOpacity={0.4}
      />
      <Path
        d={ridge}
        fill={colors.surface}
        stroke={colors.accent}
        strokeOpacity={0.3}
        strokeLinejoin="round"
      />
      <VerticalFade
        d={`M0 ${horizon}H${width}V${height}H0Z`}
        color={MAGENTA}
        opacity={0.16}
        fromY={horizon}
        toY={horizon + 110}
      />
      <VerticalFade
        d={rows.join('') + columns.join('')}
        strokeWidth={1}
        color={MAGENTA}
        opacity={0.36}
        fromY={horizon}
        toY={height + (height - horizon) * 0.35}
      />
      <Path d={horizonPath} stroke={MAGENTA} strokeOpacity={0.5} />
    </>
  );
}
