import { useFocusEffect } from '@react-navigation/native';
import { millisecondsInMinute } from 'date-fns/constants';
import { useCallback, useState } from 'react';
import { AppState } from 'react-native';

/** Returns the time in ms. It updates every minute, and only while the screen is focused. */
export function useCurrentTime(): number {
  const [nowMs, setNowMs] = useState(Date.now);
  useFocusEffect(
    useCallback(() => {
      const updateTime = (): void => setNowMs(Date.now());
      updateTime();
      const timer = setInterval(updateTime, millisecondsInMinute);
      const appStateSubscription = AppState.addEventListener('change', updateTime);
      return () => {
        clearInterval(timer);
        appStateSubscription.remove();
      };
    }, []),
  );
  return nowMs;
}
