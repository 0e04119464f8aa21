import { useEffect } from 'react';

import { useDataState, useStores } from '../../data';
import type { Wheel } from '../../domain/wheel';
import { useRunAction } from '../errors';
import { scheduleBetweenSpins } from './scheduleBetweenSpins';

/** Returns Infinity when no countdown is running. */
function findNextExpiryMs(wheels: readonly Wheel[]): number {
  return wheels.reduce(
    (earliestMs, { lockExpiresAt }) =>
      lockExpiresAt === null ? earliestMs : Math.min(earliestMs, Date.parse(lockExpiresAt)),
    Infinity,
  );
}

/** Unlocks each wheel when its "Forgot PIN" countdown ends. */
export function useLockExpiry(): void {
  const { spin, actions } = useStores();
  const runAction = useRunAction();
  const nextExpiryMs = useDataState(({ wheels }) => findNextExpiryMs(Object.values(wheels)));

  useEffect(() => {
    if (nextExpiryMs === Infinity) return;
    return scheduleBetweenSpins(
      spin,
      nextExpiryMs,
      () => void runAction(actions.releaseExpiredLocks),
    );
  }, [spin, actions, runAction, nextExpiryMs]);
}
