import type { ReactNode } from 'react';
import { Path } from 'react-native-svg';

import { createCirclePath, createLinePath, distributeAngles, getPolarPoint } from '../paths';
import { listSteps, SoftLight } from './shared';
import type { SceneProps } from './types';

const MINOR_STEP = 16;
const MAJOR_STEP = MINOR_STEP * 5;
const PROTRACTOR_RADIUS = MAJOR_STEP * 3;

/** Drafting paper, with registration marks and a protractor around the wheel. */
export function FineGrid({ width, height, focus, reach, colors }: SceneProps): ReactNode {
  const createGrid = (step: number): string =>
    [
      ...listSteps(width, step, focus.x).map((x) => `M${x} 0V${height}`),
      ...listSteps(height, step, focus.y).map((y) => `M0 ${y}H${width}`),
    ].join('');
  const crosses = listSteps(width, MAJOR_STEP, focus.x).flatMap((x) =>
    listSteps(height, MAJOR_STEP, focus.y).map((y) => `M${x - 4} ${y}h8M${x} ${y - 4}v8`),
  );
  const ticks = distributeAngles(120).map((angle, index) =>
    createLinePath(
      getPolarPoint(PROTRACTOR_RADIUS, angle, focus),
      getPolarPoint(PROTRACTOR_RADIUS + (index % 5 === 0 ? 10 : 5), angle, focus),
    ),
  );
  const lineProps = { fill: 'none', stroke: colors.accent } as const;
  return (
    <>
      <SoftLight center={focus} radius={reach} color={colors.backgroundGlow} />
      <Path {...lineProps} d={createGrid(MINOR_STEP)} strokeOpacity={0.06} strokeWidth={0.7} />
      <Path {...lineProps} d={createGrid(MAJOR_STEP)} strokeOpacity={0.08} />
      <Path {...lineProps} d={crosses.join('')} strokeOpacity={0.24} />
      <Path
        {...lineProps}
        d={createCirclePath(PROTRACTOR_RADIUS, focus) + ticks.join('')}
        strokeOpacity={0.17}
      />
    </>
  );
}
