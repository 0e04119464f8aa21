import { useEffect } from 'react';
import { useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';

import { useTheme } from '../../../theme';

/** Returns a value that starts at `target` and eases to it whenever it changes. */
export function useFade(target: number): SharedValue<number> {
  const { animation } = useTheme();
  const value = useSharedValue(target);
  useEffect(() => {
    value.set(withTiming(target, { duration: animation.slowMs }));
  }, [animation, target, value]);
  return value;
}
