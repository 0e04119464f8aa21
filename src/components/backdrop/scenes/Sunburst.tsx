import type { ReactNode } from 'react';
import { Path } from 'react-native-svg';

import {
  createArcPath,
  createPolygonPath,
  createStarPath,
  distributeAngles,
  getPolarPoint,
} from '../paths';
import { listSteps, scatterShapes, SoftLight } from './shared';
import type { SceneProps } from './types';

const RAY_COUNT = 18;
const RAY_ARC = 180 / RAY_COUNT;
const SCALLOP_WIDTH = 44;

/** The rays of a big top, under the scalloped edge of its awning. */
export function Sunburst(scene: SceneProps): ReactNode {
  const { width, focus, reach, colors } = scene;
  const rays = distributeAngles(RAY_COUNT, -RAY_ARC / 2).map((angle) =>
    createPolygonPath(
      focus,
      getPolarPoint(reach * 1.1, angle, focus),
      getPolarPoint(reach * 1.1, angle + RAY_ARC, focus),
    ),
  );
  const createScallops = (anchor: number): string =>
    listSteps(width, SCALLOP_WIDTH * 2, anchor)
      .map((x) => createArcPath(SCALLOP_WIDTH / 2, 90, 270, { x, y: 0 }))
      .join('');
  const edgeProps = { stroke: colors.accent, strokeOpacity: 0.35 };
  return (
    <>
      <SoftLight center={focus} radius={reach} color={colors.backgroundGlow} opacity={0.8} />
      <SoftLight
        d={rays.join('')}
        center={focus}
        radius={reach * 1.45}
        color="#B3202B"
        opacity={0.55}
      />
      <Path
        d={scatterShapes(scene, 125, 4, (center, size) =>
          createStarPath(5, 3 + 4 * size, 1.3 + 1.7 * size, center),
        )}
        fill={colors.accent}
        fillOpacity={0.2}
      />
      <Path {...edgeProps} d={createScallops(focus.x)} fill="#8C1620" />
      <Path {...edgeProps} d={createScallops(focus.x + SCALLOP_WIDTH)} fill={colors.surface} />
    </>
  );
}
