import type { ReactNode } from 'react';
import { Path } from 'react-native-svg';

import {
  createCirclePath,
  createRadialLinePath,
  createSectorPath,
  GradientPath,
  ORIGIN,
} from '../../../components/backdrop';
import { INK, useFinish, WHITE } from '../finishes';
import type { StyleSpec } from '../styleSpecs';
import { computeBlurColor, type Wedge } from './faceColors';
import { getCenterFadeRadius, isDense } from './faceGeometry';

/** The wedges continue under the rim, so that no background shows at the seam. */
export const RIM_UNDERLAP = 1;

interface WedgesProps {
  wedges: readonly Wedge[];
  spec: StyleSpec;
}

/** The colored sectors, one path for each color, and their dividers. */
export function Wedges({ wedges, spec }: WedgesProps): ReactNode {
  const finish = useFinish();
  const radius = spec.faceRadius + RIM_UNDERLAP;
  const pathsByFill = new Map<string, string>();
  for (const { startAngle, endAngle, fill } of wedges) {
    const path = createSectorPath(radius, startAngle, endAngle);
    pathsByFill.set(fill, (pathsByFill.get(fill) ?? '') + path);
  }
  const dividerPath = wedges
    .map(({ startAngle }) => createRadialLinePath(0, radius, startAngle))
    .join('');
  const dividerWidth = isDense(wedges.length) ? 0.15 : Math.min(0.7, 12 / wedges.length);
  const fadeRadius = getCenterFadeRadius(wedges.length, spec);
  const blurColor = computeBlurColor(wedges, finish.paint);

  return (
    <>
      {Array.from(pathsByFill, ([fill, path]) => (
        <Path key={fill} d={path} fill={fill} />
      ))}
      {wedges.length > 1 && (
        <Path
          d={dividerPath}
          fill="none"
          stroke={spec.isPainted ? INK : WHITE}
          strokeOpacity={spec.isPainted ? 0.9 : 0.6}
          strokeWidth={spec.isPainted ? dividerWidth * 1.4 : dividerWidth}
        />
      )}
      {fadeRadius > 0 && (
        <GradientPath
          d={createCirclePath(fadeRadius)}
          gradient={{
            center: ORIGIN,
            radius: fadeRadius,
            stops: [
              [0.3, blurColor],
              [0.55, blurColor, 0.62],
              [0.8, blurColor, 0.14],
              [1, blurColor, 0],
            ],
          }}
        />
      )}
    </>
  );
}
