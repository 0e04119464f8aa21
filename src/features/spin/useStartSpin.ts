import { useCallback } from 'react';

import { useToast } from '../../components';
import { useActions } from '../../data';
import { useRunAction } from '../errors';
import { useActiveMotion } from './SpinProvider';

/** Returns a function that spins the active wheel. `velocity` is a flick's, or 0 for a button. */
export function useStartSpin(): (velocity: number) => void {
  const actions = useActions();
  const runAction = useRunAction();
  const { rotation } = useActiveMotion();
  const showToast = useToast();
  return useCallback(
    (velocity) => {
      // An earlier Retry would draw a second time, or act on a pool that this draw changes.
      showToast(null);
      // The angle is read inside the action, so that Retry starts from where the wheel then rests.
      void runAction(() => actions.startSpin({ angle: rotation.get(), velocity }));
    },
    [actions, runAction, rotation, showToast],
  );
}
