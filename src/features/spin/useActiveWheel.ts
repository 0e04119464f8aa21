import { useEffectEvent, useLayoutEffect } from 'react';

import { useToast } from '../../components';
import { useStores } from '../../data';

/** Keeps `wheelId` on stage while the caller is mounted. Leaving mid-spin commits the draw. */
export function useActiveWheel(wheelId: string): void {
  const { actions, spin } = useStores();
  const showToast = useEffectEvent(useToast());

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
