import { useState, type ReactNode } from 'react';

import { Button, useConfirm, useToast } from '../../components';
import { useActions, type LockGrant } from '../../data';
import { formatCount } from '../../domain/text';
import { useRunAction } from '../errors';
import type { HistoryFilter } from './historyFilters';
import { useRequestGrants } from './useRequestGrants';

/** Removes the draws within `filter`, after a confirmation and the PIN of each locked wheel. */
export function ClearButton({ filter }: { filter: HistoryFilter }): ReactNode {
  const actions = useActions();
  const runAction = useRunAction();
  const confirm = useConfirm();
  const showToast = useToast();
  const requestGrants = useRequestGrants();
  const [isClearing, setIsClearing] = useState(false);
  const { wheelId, label, drawCount } = filter;
  const countText = formatCount(drawCount, 'draw');

  async function clearDraws(grants: LockGrant[]): Promise<void> {
    setIsClearing(true);
    await actions.clearHistory(wheelId, grants).finally(() => setIsClearing(false));
    showToast({ message: 'History cleared' });
  }

  async function requestClear(): Promise<void> {
    const scope = wheelId === null ? 'every wheel' : `“${label}”`;
    const isConfirmed = await confirm({
      title: 'Clear history?',
      message: `This removes ${countText} from the history of ${scope} and can't be undone. Pools and win counts stay as they are.`,
      confirmLabel: `Clear ${countText}`,
      isDestructive: true,
    });
    if (!isConfirmed) return;
    const lockedWheels = (await actions.findWheelsWithDraws(wheelId)).filter(
      ({ locked }) => locked,
    );
    const grants = await requestGrants(lockedWheels, 'Clear history');
    if (grants) await runAction(() => clearDraws(grants));
  }

  return (
    <Button
      size="small"
      label="Clear"
      aria-label="Clear history"
      isBusy={isClearing}
      disabled={drawCount === 0}
      onPress={() => void runAction(requestClear)}
    />
  );
}
