import { memo, type ReactNode } from 'react';

import { createCirclePath, GradientPath, ORIGIN } from '../../../components/backdrop';
import { useTheme } from '../../../theme';
import { BLACK, useFinish } from '../finishes';
import { SvgLayer } from '../SvgLayer';
import type { WheelPhase } from '../types';
import { FadeLayer } from './FadeLayer';
import { useFade } from './useFade';

const GLOW_RADIUS = 132;
const SHADOW_RADIUS = 108;
const SHADOW_CENTER = { x: 0, y: 7 };
const DOWNSAMPLING = 3;
/** The wheel covers everything within this radius, so both layers are rings. */
const COVERED_RADIUS = 78;
/** Fully opaque during a spin: a translucent group costs iOS an offscreen pass on every frame. */
const OPACITIES: Record<WheelPhase, number> = { idle: 0.45, spinning: 1, revealed: 1 };

const Halo = memo(function Halo({ scale }: { scale: number }): ReactNode {
  const { glow } = useFinish();
  return (
    <SvgLayer scale={scale} extent={GLOW_RADIUS} downsampling={DOWNSAMPLING}>
      <GradientPath
        d={createCirclePath((COVERED_RADIUS + GLOW_RADIUS) / 2)}
        strokeWidth={GLOW_RADIUS - COVERED_RADIUS}
        gradient={{
          center: ORIGIN,
          radius: GLOW_RADIUS,
          stops: [
            [0.68, glow, 0.55],
            [0.76, glow, 0.24],
            [0.84, glow, 0.09],
            [0.92, glow, 0.025],
            [1, glow, 0],
          ],
        }}
      />
    </SvgLayer>
  );
});

const DropShadow = memo(function DropShadow({ scale }: { scale: number }): ReactNode {
  const { colors, scheme } = useTheme();
  const color = scheme === 'dark' ? BLACK : colors.text;
  return (
    <SvgLayer scale={scale} extent={SHADOW_RADIUS + SHADOW_CENTER.y} downsampling={DOWNSAMPLING}>
      <GradientPath
        d={createCirclePath((COVERED_RADIUS + SHADOW_RADIUS) / 2, SHADOW_CENTER)}
        strokeWidth={SHADOW_RADIUS - COVERED_RADIUS}
        opacity={scheme === 'dark' ? 1 : 0.5}
        gradient={{
          center: SHADOW_CENTER,
          radius: SHADOW_RADIUS,
          stops: [
            [0.78, color, 0.6],
            [0.87, color, 0.24],
            [0.94, color, 0.06],
            [1, color, 0],
          ],
        }}
      />
    </SvgLayer>
  );
});

interface GlowProps {
  scale: number;
  phase: WheelPhase;
}

/** The light and the shadow behind the wheel. Both overflow its square. */
export function Glow({ scale, phase }: GlowProps): ReactNode {
  return (
    <>
      <DropShadow scale={scale} />
      <FadeLayer opacity={useFade(OPACITIES[phase])}>
        <Halo scale={scale} />
      </FadeLayer>
    </>
  );
}
