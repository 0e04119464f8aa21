import type { ReactNode } from 'react';

import { createCirclePath, GradientPath, ORIGIN } from '../../../components/backdrop';
import { useTheme } from '../../../theme';
import { BLACK, useFinish, WHITE } from '../finishes';
import type { StyleSpec } from '../styleSpecs';
import { createDiagonalGradient } from './MetalRing';

/** Light that stays still while the face turns: a sheen, and the shadows of the rim and the hub. */
export function FaceShading({ spec }: { spec: StyleSpec }): ReactNode {
  const { scheme } = useTheme();
  const { gloss, metal } = useFinish();
  const { faceRadius, hubRadius } = spec;
  const shadow = scheme === 'dark' ? BLACK : metal.shadow;
  const facePath = createCirclePath(faceRadius + 0.5);
  const rimShadowWidth = faceRadius * 0.16;
  const hubShadowCenter = { x: 0.8, y: 2.2 };
  return (
    <>
      {!spec.isPainted && (
        <GradientPath
          d={facePath}
          opacity={0.4 + 0.6 * gloss}
          gradient={createDiagonalGradient(faceRadius, [
            [0, WHITE, 0.2],
            [0.3, WHITE, 0.08],
            [0.52, WHITE, 0],
            [0.54, shadow, 0],
            [1, shadow, 0.14],
          ])}
        />
      )}
      <GradientPath
        d={createCirclePath(faceRadius + 0.5 - rimShadowWidth / 2)}
        strokeWidth={rimShadowWidth}
        gradient={{
          center: { ...ORIGIN, y: 1.2 },
          radius: faceRadius + 1.5,
          stops: [
            [0.86, shadow, 0],
            [0.94, shadow, 0.1],
            [0.975, shadow, 0.26],
            [1, shadow, 0.5],
          ],
        }}
      />
      <GradientPath
        d={createCirclePath(hubRadius * 2, hubShadowCenter)}
        gradient={{
          center: hubShadowCenter,
          radius: hubRadius * 2,
          stops: [
            [0.42, shadow, 0.55],
            [0.6, shadow, 0.18],
            [0.8, shadow, 0.04],
            [1, shadow, 0],
          ],
        }}
      />
    </>
  );
}
