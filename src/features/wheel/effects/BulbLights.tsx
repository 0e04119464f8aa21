import { memo, useEffect, useId, type ReactNode } from 'react';
import Animated, {
  cancelAnimation,
  Easing,
  useAnimatedStyle,
  useDerivedValue,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { Circle, Defs, Path, RadialGradient, Stop } from 'react-native-svg';

import { createCirclePath } from '../../../components/backdrop';
import { FULL_TURN } from '../../../domain/angles';
import { mixColors } from '../../../theme';
import { BULB_CENTERS, BULB_COUNT, BULB_RADIUS } from '../body/PegboardBody';
import { useFinish, WHITE } from '../finishes';
import { layerStyles, SvgLayer } from '../SvgLayer';
import type { WheelPhase } from '../types';
import { FadeLayer } from './FadeLayer';
import { useFade } from './useFade';
import { useWinPulse } from './useWinPulse';

/** One bulb in every three is lit during the chase. */
const CHASE_PERIOD = 3;
/** Each bulb lights less than three times a second. */
const CHASE_CYCLE_MS = 390;
const HALO_RADIUS = 10;

interface BulbPatternProps {
  scale: number;
  /** Every `period`-th bulb has a halo, and the others are covered as unlit. */
  period: number;
}

const BulbPattern = memo(function BulbPattern({ scale, period }: BulbPatternProps): ReactNode {
  const { bulb, enamel } = useFinish();
  const gradientId = useId();
  const litCenters = BULB_CENTERS.filter((_, index) => index % period === 0);
  const unlitPath = BULB_CENTERS.filter((center) => !litCenters.includes(center))
    .map((center) => createCirclePath(BULB_RADIUS + 0.1, center))
    .join('');
  return (
    <SvgLayer scale={scale}>
      <Defs>
        <RadialGradient id={gradientId}>
          <Stop offset={0.17} stopColor={WHITE} />
          <Stop offset={0.28} stopColor={bulb} stopOpacity={0.8} />
          <Stop offset={0.45} stopColor={bulb} stopOpacity={0.32} />
          <Stop offset={0.7} stopColor={bulb} stopOpacity={0.09} />
          <Stop offset={1} stopColor={bulb} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      {unlitPath !== '' && <Path d={unlitPath} fill={mixColors(enamel, bulb, 0.25)} />}
      {litCenters.map(({ x, y }, index) => (
        <Circle key={index} cx={x} cy={y} r={HALO_RADIUS} fill={`url(#${gradientId})`} />
      ))}
    </SvgLayer>
  );
});

interface BulbLightsProps {
  scale: number;
  phase: WheelPhase;
}

/** The Pegboard's lights. The chase is one pattern that turns by whole bulbs, not a view for each. */
export function BulbLights({ scale, phase }: BulbLightsProps): ReactNode {
  const isChasing = !useReducedMotion() && phase === 'spinning';
  const chaseOpacity = useFade(isChasing ? 1 : 0);
  const pulse = useWinPulse(phase === 'revealed');
  const steadyOpacity = useDerivedValue(() => (1 - chaseOpacity.get()) * (1 - pulse.get()));
  const progress = useSharedValue(0);
  const step = useDerivedValue(() => Math.floor(progress.get()));

  useEffect(() => {
    if (!isChasing) return;
    progress.set(0);
    const cycle = withTiming(CHASE_PERIOD, { duration: CHASE_CYCLE_MS, easing: Easing.linear });
    progress.set(withRepeat(cycle, -1));
    return () => cancelAnimation(progress);
  }, [isChasing, progress]);

  const chaseStyle = useAnimatedStyle(() => ({
    opacity: chaseOpacity.get(),
    transform: [{ rotate: `${(step.get() * FULL_TURN) / BULB_COUNT}deg` }],
  }));

  return (
    <>
      <FadeLayer opacity={steadyOpacity}>
        <BulbPattern scale={scale} period={1} />
      </FadeLayer>
      <Animated.View style={[layerStyles.stack, chaseStyle]}>
        <BulbPattern scale={scale} period={CHASE_PERIOD} />
      </Animated.View>
    </>
  );
}
