import { useEffect } from 'react';
import {
  ReduceMotion,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

import { useTheme } from '../../../theme';

/** Returns an opacity that eases to each new `target`. A fade is not motion, so it is never reduced. */
export function useFade(target: number): SharedValue<number> {
  const { animation } = useTheme();
  const value = useSharedValue(target);
  useEffect(() => {
    value.set(withTiming(target, { duration: animation.slowMs, reduceMotion: ReduceMotion.Never }));
  }, [animation, target, value]);
  return value;
}
