import { clearWins, updateOption } from '../../domain/wheelChanges';
import { getTimestamp, type ActionContext } from '../actionContext';
import { ActionError } from '../errors';
import type { LockGrant } from '../lockGuard';

export interface PoolActions {
  /** Clears the wheel's wins and keeps its history. */
  resetPool(wheelId: string, grant?: LockGrant): Promise<void>;
  /** Returns a win to the pool and marks its draw. Does nothing unless it is the latest win. */
  putBackWin(wheelId: string, drawId: string, grant?: LockGrant): Promise<void>;
  setOptionEnabled(
    wheelId: string,
    optionId: string,
    enabled: boolean,
    grant?: LockGrant,
  ): Promise<void>;
}

export function createPoolActions({
  crypto,
  journal,
  wheels,
  runProtectedChange,
}: ActionContext): PoolActions {
  return {
    resetPool: (wheelId, grant) =>
      runProtectedChange(wheelId, grant, (wheel) => wheels.write(clearWins(wheel))),

    putBackWin: (wheelId, drawId, grant) =>
      runProtectedChange(wheelId, grant, async ({ lastWin, lastDrawId }) => {
        if (!lastWin || lastDrawId !== drawId) return;
        await journal.begin({
          type: 'putBack',
          id: crypto.createId(),
          wheelId,
          drawId,
          pageNumber: lastWin.pageNumber,
          returnedAt: getTimestamp(),
        });
        await journal.finish();
      }),

    setOptionEnabled: (wheelId, optionId, enabled, grant) =>
      runProtectedChange(wheelId, grant, async (wheel) => {
        const updatedWheel = updateOption(wheel, optionId, () => ({ enabled }));
        if (!updatedWheel.options.some((option) => option.enabled)) {
          throw new ActionError('lastOptionEnabled', `Option ${optionId} is the only enabled one`);
        }
        await wheels.write({ ...updatedWheel, updatedAt: getTimestamp() });
      }),
  };
}
