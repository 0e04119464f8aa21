import { useEffect, useEffectEvent, useState } from 'react';

import { useActions } from '../../../data';
import { areOddsProtected } from '../../../domain/lock';
import type { SharePayload } from '../../../domain/sharePayload';
import type { Wheel } from '../../../domain/wheel';
import { useRunAction } from '../../errors';
import { useRequestGrant } from '../../lock';

/** Exports the wheel on mount. The payload stays null until protected odds are unlocked. */
export function useSharePayload(wheel: Wheel): {
  payload: SharePayload | null;
  requestPayload(): Promise<void>;
} {
  const actions = useActions();
  const requestGrant = useRequestGrant();
  const runAction = useRunAction();
  const [payload, setPayload] = useState<SharePayload | null>(null);

  async function requestPayload(): Promise<void> {
    const grant = areOddsProtected(wheel) ? await requestGrant(wheel.id, 'Share') : undefined;
    if (grant === null) return;
    await runAction(() => actions.exportSharePayload(wheel.id, grant).then(setPayload));
  }

  const requestOnMount = useEffectEvent(requestPayload);
  useEffect(() => {
    void requestOnMount();
  }, []);

  return { payload, requestPayload };
}
