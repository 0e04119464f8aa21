import type { ReactNode } from 'react';

import { Pill } from '../../components';
import type { Wheel } from '../../domain/wheel';
import { useCountdownLabel } from './useCountdown';

/** Warns the host that "Forgot PIN" will unlock the wheel. Renders nothing otherwise. */
export function LockCountdown({ wheel }: { wheel: Wheel }): ReactNode {
  const label = useCountdownLabel(wheel);
  return label === null ? null : <Pill tone="danger" icon="lock-clock" label={label} />;
}
