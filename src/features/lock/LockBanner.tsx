import type { ReactNode } from 'react';

import { Banner } from '../../components';
import type { Wheel } from '../../domain/wheel';
import { useToggleLock } from './LockProvider';
import { useCountdownLabel } from './useCountdown';

/** Explains why the Editor is read-only. Renders nothing for an unlocked wheel. */
export function LockBanner({ wheel }: { wheel: Wheel }): ReactNode {
  const toggleLock = useToggleLock();
  const countdownLabel = useCountdownLabel(wheel);
  if (!wheel.locked) return null;
  return (
    <Banner
      icon={countdownLabel === null ? 'lock' : 'lock-clock'}
      title="This wheel is locked"
      message={
        countdownLabel === null
          ? 'Unlock it to make changes.'
          : `${countdownLabel}. The PIN cancels this.`
      }
      action={{ label: 'Unlock', onPress: () => void toggleLock(wheel.id) }}
    />
  );
}
