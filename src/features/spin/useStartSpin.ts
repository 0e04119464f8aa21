import { useCallback } from 'react';

import { useActions } from '../../data';
import { useRunAction } from '../errors';
import { useActiveMotion } from './SpinProvider';

/** Returns a function that spins the active wheel. `velocity` is a flick's, or 0 for a button. */
export function useStartSpin(): (velocity: number) => void {
  const actions = useActions();
  const runAction = useRunAction();
  const { rotation } = useActiveMotion();
  // The angle is read inside the action, so that Retry starts from where the wheel then rests.
  return useCallback(
    (velocity) => void runAction(() => actions.startSpin({ angle: rotation.get(), velocity })),
    [actions, runAction, rotation],
  );
}
