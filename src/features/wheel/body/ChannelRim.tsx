import type { ReactNode } from 'react';

import { createCirclePath, GradientPath, ORIGIN } from '../../../components/backdrop';
import { mixColors } from '../../../theme';
import { BLACK, useFinish } from '../finishes';
import type { RingRadii } from '../types';
import { MetalRing } from './MetalRing';

interface ChannelRimProps extends RingRadii {
  edgeWidth: number;
}

/** A wide rim: a recessed enamel channel between two metal edges. */
export function ChannelRim({ innerRadius, outerRadius, edgeWidth }: ChannelRimProps): ReactNode {
  const { enamel } = useFinish();
  const middleRadius = (innerRadius + outerRadius) / 2;
  const shadedEnamel = mixColors(enamel, BLACK, 0.35);
  return (
    <>
      <GradientPath
        d={createCirclePath(middleRadius)}
        strokeWidth={outerRadius - innerRadius - edgeWidth}
        gradient={{
          center: ORIGIN,
          radius: outerRadius,
          stops: [
            [(innerRadius + edgeWidth) / outerRadius, shadedEnamel],
            [(middleRadius - 1.5) / outerRadius, enamel],
            [(middleRadius + 1.5) / outerRadius, enamel],
            [1 - edgeWidth / outerRadius, shadedEnamel],
          ],
        }}
      />
      <MetalRing innerRadius={innerRadius} outerRadius={innerRadius + edgeWidth} />
      <MetalRing innerRadius={outerRadius - edgeWidth} outerRadius={outerRadius} />
    </>
  );
}
