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
import { getCenterFadeRadius, getDividerWidth } from './faceGeometry';

/** The wedges continue under the rim, so that no background shows at the seam. */
export const RIM_UNDERLAP = 1;

interface WedgesProps {
  wedges: readonly Wedge[];
  spec: StyleSpec;
}

function joinPathsByKey<Key>(entries: [key: Key, path: string][]): [key: Key, path: string][] {
  const pathsByKey = new Map<Key, string>();
  for (const [key, path] of entries) pathsByKey.set(key, (pathsByKey.get(key) ?? '') + path);
  return Array.from(pathsByKey);
}

/** The colored sectors, one path for each color, and their dividers. */
export function Wedges({ wedges, spec }: WedgesProps): ReactNode {
  const finish = useFinish();
  const radius = spec.faceRadius + RIM_UNDERLAP;
  const sectorsByFill = joinPathsByKey(
    wedges.map(({ startAngle, endAngle, fill }) => [
      fill,
      createSectorPath(radius, startAngle, endAngle),
    ]),
  );
  const dividersByWidth = joinPathsByKey(
    wedges.map((wedge, index) => [
      getDividerWidth(wedges.at(index - 1) ?? wedge, wedge),
      createRadialLinePath(0, radius, wedge.startAngle),
    ]),
  );
  const fadeRadius = getCenterFadeRadius(wedges.length, spec);
  const blurColor = computeBlurColor(wedges, finish.paint);

  return (
    <>
      {sectorsByFill.map(([fill, path]) => (
        <Path key={fill} d={path} fill={fill} />
      ))}
      {wedges.length > 1 &&
        dividersByWidth.map(([width, path]) => (
          <Path
            key={width}
            d={path}
            fill="none"
            stroke={spec.isPainted ? INK : WHITE}
            strokeOpacity={spec.isPainted ? 0.9 : 0.6}
            strokeWidth={spec.isPainted ? width * 1.4 : width}
          />
        ))}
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
