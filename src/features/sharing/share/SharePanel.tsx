import type { ReactNode } from 'react';

import { Button, EmptyState } from '../../../components';
import { areOddsProtected } from '../../../domain/lock';
import type { Wheel } from '../../../domain/wheel';
import { ShareOptions } from './ShareOptions';
import { useSharePayload } from './useSharePayload';

/** The ways to share a wheel, or the locked state while its odds are protected. */
export function SharePanel({ wheel }: { wheel: Wheel }): ReactNode {
  const { payload, requestPayload } = useSharePayload(wheel);
  if (payload) return <ShareOptions wheel={wheel} payload={payload} />;
  if (!areOddsProtected(wheel)) return null;
  return (
    <EmptyState
      icon="lock-outline"
      title="This wheel is locked"
      message="Its odds are hidden, and sharing it would reveal the weights."
    >
      <Button
        variant="primary"
        label={wheel.lockPinHash === null ? 'Share anyway' : 'Enter PIN'}
        onPress={requestPayload}
      />
    </EmptyState>
  );
}
