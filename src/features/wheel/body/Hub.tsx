import type { ReactNode } from 'react';
import { Path } from 'react-native-svg';

import { createCirclePath, GradientPath } from '../../../components/backdrop';
import { mixColors } from '../../../theme';
import { BLACK, useFinish, WHITE } from '../finishes';
import { MetalRing } from './MetalRing';

/** An enamel cap with the theme's emblem, in a metal bezel. */
export function Hub({ radius }: { radius: number }): ReactNode {
  const { enamel, emblemPath, emblemColor } = useFinish();
  const capRadius = radius - 3.4;
  return (
    <>
      <GradientPath
        d={createCirclePath(capRadius + 0.5)}
        gradient={{
          center: { x: -capRadius * 0.35, y: -capRadius * 0.5 },
          radius: capRadius * 1.7,
          stops: [
            [0, mixColors(enamel, WHITE, 0.32)],
            [0.45, enamel],
            [1, mixColors(enamel, BLACK, 0.4)],
          ],
        }}
      />
      <MetalRing innerRadius={capRadius} outerRadius={radius} />
      <Path d={emblemPath} fill={emblemColor} />
    </>
  );
}
