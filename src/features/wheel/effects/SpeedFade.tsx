import { memo, type ReactNode } from 'react';
import { useAnimatedReaction, useSharedValue, type SharedValue } from 'react-native-reanimated';
import { Path } from 'react-native-svg';

import {
  createArcPath,
  createCirclePath,
  getNoise,
  GradientPath,
  ORIGIN,
} from '../../../components/backdrop';
import { getShortestDelta } from '../../../domain/angles';
import { mixColors, useTheme } from '../../../theme';
import { computeBlurColor, type Wedge } from '../face/faceColors';
import { RIM_UNDERLAP } from '../face/Wedges';
import { useFinish, WHITE } from '../finishes';
import { SvgLayer } from '../SvgLayer';
import { FadeLayer } from './FadeLayer';
import { computeFadeOpacity, smoothSpeed } from './speedFadeOpacity';

interface BlurDiscProps {
  wedges: readonly Wedge[];
  faceRadius: number;
  scale: number;
}

const BlurDisc = memo(function BlurDisc({ wedges, faceRadius, scale }: BlurDiscProps): ReactNode {
  const { palette } = useTheme();
  const color = computeBlurColor(wedges, useFinish().paint);
  const radius = faceRadius + RIM_UNDERLAP;
  return (
    <SvgLayer scale={scale} extent={radius} downsampling={2}>
      <GradientPath
        d={createCirclePath(radius)}
        gradient={{
          center: ORIGIN,
          radius,
          stops: [
            [0.15, mixColors(color, WHITE, 0.22)],
            [0.6, color],
            [1, color],
          ],
        }}
      />
      {palette.map((streakColor, colorIndex) => {
        const streaks = [0, 1].map((index) => {
          const startAngle = 360 * getNoise(index, colorIndex);
          const streakRadius =
            radius * (0.24 + (0.72 * (index * palette.length + colorIndex)) / (2 * palette.length));
          return createArcPath(
            streakRadius,
            startAngle,
            startAngle + 90 + 130 * getNoise(index, colorIndex + 9),
          );
        });
        return (
          <Path
            key={streakColor}
            d={streaks.join('')}
            fill="none"
            stroke={mixColors(streakColor, WHITE, 0.3)}
            strokeOpacity={0.5}
            strokeWidth={0.6 + 1.4 * getNoise(colorIndex, 20)}
            strokeLinecap="round"
          />
        );
      })}
    </SvgLayer>
  );
});

interface SpeedFadeProps extends BlurDiscProps {
  rotation: SharedValue<number>;
  isSpinning: boolean;
}

/** Blends a fast face into one tone with streaks, so that passing wedges do not flash. */
export function SpeedFade({ rotation, isSpinning, ...discProps }: SpeedFadeProps): ReactNode {
  const opacity = useSharedValue(0);
  const speed = useSharedValue(0);
  const sampleTime = useSharedValue(0);

  useAnimatedReaction(
    () => rotation.get(),
    (current, previous) => {
      const time = Date.now();
      const step = getShortestDelta(previous ?? current, current);
      speed.set(isSpinning ? smoothSpeed(speed.get(), step, time - sampleTime.get()) : 0);
      sampleTime.set(time);
      opacity.set(computeFadeOpacity(speed.get()));
    },
  );

  return (
    <FadeLayer opacity={opacity}>
      <BlurDisc {...discProps} />
    </FadeLayer>
  );
}
