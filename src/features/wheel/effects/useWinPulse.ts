import { useEffect } from 'react';
import {
  Easing,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

const PULSE_COUNT = 3;
const HALF_PULSE_MS = 340;

/** Returns a value that goes from 0 to 1 and back three times when `isRevealed` turns true. */
export function useWinPulse(isRevealed: boolean): SharedValue<number> {
  const isMotionReduced = useReducedMotion();
  const pulse = useSharedValue(0);
  useEffect(() => {
    if (!isRevealed || isMotionReduced) return;
    const rise = withTiming(1, { duration: HALF_PULSE_MS, easing: Easing.inOut(Easing.sin) });
    pulse.set(withRepeat(rise, 2 * PULSE_COUNT, true));
    return () => pulse.set(0);
  }, [isMotionReduced, isRevealed, pulse]);
  return pulse;
}
