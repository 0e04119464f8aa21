import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffectEvent, useLayoutEffect } from 'react';

import { useToast } from '../../components';
import { useStores } from '../../data';

/** Puts `wheelId` back on stage when the screen regains focus: a link can open a wheel above it. */
export function useActiveWheelOnFocus(wheelId: string): void {
  const { actions } = useStores();
  useFocusEffect(useCallback(() => void actions.setActiveWheel(wheelId), [actions, wheelId]));
}

/** Keeps `wheelId` on stage while the caller is mounted. Leaving mid-spin commits the draw. */
export function useActiveWheel(wheelId: string): void {
  const { actions, spin } = useStores();
  const showToast = useEffectEvent(useToast());

  useActiveWheelOnFocus(wheelId);
  useLayoutEffect(() => {
    void actions.setActiveWheel(wheelId);
    return () => {
      const state = spin.getState();
      if (state.wheelId !== wheelId) return;
      void actions.setActiveWheel(null);
      if (state.status === 'spinning' && state.plan) {
        showToast({ icon: 'trophy', message: `Winner: ${state.plan.winner.name}` });
      }
    };
  }, [actions, spin, wheelId]);
}
