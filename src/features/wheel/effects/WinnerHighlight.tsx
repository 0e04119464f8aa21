import { memo, useState, type ReactNode } from 'react';
import { useDerivedValue } from 'react-native-reanimated';
import { Path } from 'react-native-svg';

import { createSectorPath, GradientPath, ORIGIN } from '../../../components/backdrop';
import { FULL_TURN } from '../../../domain/angles';
import { useTheme } from '../../../theme';
import type { Wedge } from '../face/faceColors';
import { getArc } from '../face/faceGeometry';
import { RIM_UNDERLAP } from '../face/Wedges';
import { useFinish, WHITE } from '../finishes';
import { SvgLayer } from '../SvgLayer';
import { FadeLayer } from './FadeLayer';
import { useFade } from './useFade';
import { useWinPulse } from './useWinPulse';

/** Lifts a dark winner above the dimmed wedges once the pulse has ended. */
const RESTING_SHEEN = 0.3;

interface DrawingProps {
  wedge: Wedge;
  faceRadius: number;
  scale: number;
}

const Spotlight = memo(function Spotlight({ wedge, faceRadius, scale }: DrawingProps): ReactNode {
  const { colors, scheme } = useTheme();
  const { glow } = useFinish();
  const radius = faceRadius + RIM_UNDERLAP;
  const arc = getArc(wedge);
  const outline = createSectorPath(faceRadius - 0.6, wedge.startAngle, wedge.endAngle);
  // A narrow wedge gets a thin outline, which would otherwise cover its label.
  const outlineWidth = Math.min(1.2, 0.2 + arc * 0.05);
  const outlineProps = { d: outline, fill: 'none', strokeLinejoin: 'round' } as const;
  return (
    <SvgLayer scale={scale} extent={radius}>
      {arc < FULL_TURN && (
        <Path
          d={createSectorPath(radius, wedge.endAngle, wedge.startAngle + FULL_TURN)}
          fill={colors.background}
          fillOpacity={scheme === 'dark' ? 0.66 : 0.7}
        />
      )}
      <Path {...outlineProps} stroke={glow} strokeOpacity={0.14} strokeWidth={outlineWidth * 5} />
      <Path {...outlineProps} stroke={glow} strokeOpacity={0.3} strokeWidth={outlineWidth * 2.6} />
      <Path
        {...outlineProps}
        stroke={scheme === 'dark' ? WHITE : colors.accent}
        strokeWidth={outlineWidth}
      />
    </SvgLayer>
  );
});

const Sheen = memo(function Sheen({ wedge, faceRadius, scale }: DrawingProps): ReactNode {
  return (
    <SvgLayer scale={scale} extent={faceRadius} downsampling={2}>
      <GradientPath
        d={createSectorPath(faceRadius, wedge.startAngle, wedge.endAngle)}
        gradient={{
          center: ORIGIN,
          radius: faceRadius,
          stops: [
            [0.2, WHITE, 0],
            [1, WHITE, 0.32],
          ],
        }}
      />
    </SvgLayer>
  );
});

interface WinnerHighlightProps {
  winner: Wedge | null;
  faceRadius: number;
  scale: number;
}

/** Dims the other wedges and outlines the winner. It belongs inside the rotating view. */
export function WinnerHighlight({ winner, ...drawingProps }: WinnerHighlightProps): ReactNode {
  // The last winner stays mounted, so that it can fade out without a commit during the next spin.
  const [wedge, setWedge] = useState(winner);
  if (winner && winner !== wedge) setWedge(winner);
  const opacity = useFade(winner ? 1 : 0);
  const pulse = useWinPulse(winner !== null);
  const sheenOpacity = useDerivedValue(() => Math.max(pulse.get(), RESTING_SHEEN * opacity.get()));
  return (
    <>
      <FadeLayer opacity={opacity}>
        {wedge && <Spotlight wedge={wedge} {...drawingProps} />}
      </FadeLayer>
      <FadeLayer opacity={sheenOpacity}>
        {wedge && <Sheen wedge={wedge} {...drawingProps} />}
      </FadeLayer>
    </>
  );
}
