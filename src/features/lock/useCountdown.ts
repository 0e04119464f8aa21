import { millisecondsInMinute, millisecondsInSecond } from 'date-fns/constants';
import { useCallback, useSyncExternalStore } from 'react';

import { useStores } from '../../data';
import { getPinDelayMs } from '../../domain/lock';
import type { LockState } from '../../domain/wheel';
import { scheduleBetweenSpins } from './scheduleBetweenSpins';

/** Returns the remaining time in `unitMs` units, rounded up. It never updates during a spin. */
function useCountdown(getRemainingMs: () => number, unitMs: number): number {
  const { spin } = useStores();
  const subscribe = useCallback(
    (onTick: () => void) => {
      let cancelTick: (() => void) | undefined;
      function scheduleTick(): void {
        const remainingMs = getRemainingMs();
        if (remainingMs <= 0) return;
        cancelTick = scheduleBetweenSpins(
          spin,
          Date.now() + (remainingMs % unitMs || unitMs),
          () => {
            scheduleTick();
            onTick();
          },
        );
      }
      scheduleTick();
      return () => cancelTick?.();
    },
    [spin, getRemainingMs, unitMs],
  );
  return useSyncExternalStore(subscribe, () => Math.max(0, Math.ceil(getRemainingMs() / unitMs)));
}

/** Returns the seconds until the next PIN is checked, or 0 when no delay applies. */
export function usePinDelaySeconds(lock: LockState): number {
  const getRemainingMs = useCallback(() => getPinDelayMs(lock, Date.now()), [lock]);
  return useCountdown(getRemainingMs, millisecondsInSecond);
}

/** Returns the text of the "Forgot PIN" countdown, or null when it is not running. */
export function useCountdownLabel({ lockExpiresAt }: LockState): string | null {
  const getRemainingMs = useCallback(
    () => (lockExpiresAt === null ? 0 : Date.parse(lockExpiresAt) - Date.now()),
    [lockExpiresAt],
  );
  const minuteCount = useCountdown(getRemainingMs, millisecondsInMinute);
  // The last minute stays on display until the lock is released.
  return lockExpiresAt === null ? null : `Unlocks in ${Math.max(1, minuteCount)} min`;
}
