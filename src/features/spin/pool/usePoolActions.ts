import { useConfirm, useToast } from '../../../components';
import { useActions } from '../../../data';
import { countPool } from '../../../domain/eligibility';
import { formatCount } from '../../../domain/text';
import type { Option, Wheel } from '../../../domain/wheel';
import { findLastWinner } from '../../../domain/wheelChanges';
import { useRunAction } from '../../errors';
import { useRequestGrant } from '../../lock';

export interface PoolActions {
  /** False while there is no win to clear. */
  canReset: boolean;
  resetPool(): Promise<void>;
  putBack(): Promise<void>;
  setOptionEnabled(option: Option, enabled: boolean): Promise<void>;
}

/** The pool's actions with their confirmation, PIN entry and result toast. */
export function usePoolActions(wheel: Wheel): PoolActions {
  const actions = useActions();
  const runAction = useRunAction();
  const requestGrant = useRequestGrant();
  const confirm = useConfirm();
  const showToast = useToast();
  const { winCount } = countPool(wheel.options);

  return {
    canReset: winCount > 0,

    async resetPool() {
      const isConfirmed = await confirm({
        title: 'Reset pool?',
        message: `This clears ${formatCount(winCount, 'win')} and puts everyone back on the wheel. History is kept.`,
        confirmLabel: 'Reset',
      });
      const grant = isConfirmed && (await requestGrant(wheel.id, 'Reset pool'));
      if (!grant) return;
      await runAction(async () => {
        await actions.resetPool(wheel.id, grant);
        actions.dismissWinner();
      });
    },

    async putBack() {
      const { lastDrawId } = wheel;
      const winner = findLastWinner(wheel);
      const grant = winner && (await requestGrant(wheel.id, 'Put back'));
      if (!grant || lastDrawId === null) return;
      await runAction(async () => {
        await actions.putBackWin(wheel.id, lastDrawId, grant);
        actions.dismissWinner();
        showToast({ icon: 'undo-variant', message: `${winner.name} is back in the pool` });
      });
    },

    async setOptionEnabled(option, enabled) {
      const grant = await requestGrant(wheel.id, enabled ? 'Turn option on' : 'Turn option off');
      if (grant)
        await runAction(() => actions.setOptionEnabled(wheel.id, option.id, enabled, grant));
    },
  };
}
