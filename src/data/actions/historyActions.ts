import type { Draw } from '../../domain/draw';
import { areOddsProtected } from '../../domain/lock';
import type { Wheel } from '../../domain/wheel';
import type { ActionContext } from '../actionContext';
import { ActionError } from '../errors';
import type { LockGrant } from '../lockGuard';
import type { HistoryBatch, HistoryWheel } from '../repositories/historyRepository';

/** A null `wheelId` means every wheel. */
export interface HistoryActions {
  listHistoryWheels(): Promise<HistoryWheel[]>;
  readHistory(wheelId: string | null, cursor?: number): Promise<HistoryBatch>;
  /** Returns the saved wheels that have draws within the filter. Their locks apply to it. */
  findWheelsWithDraws(wheelId: string | null): Promise<Wheel[]>;
  /**
   * Passes every draw to `onBatch`, newest first, and returns the number of unreadable pages.
   * Needs a grant for each wheel whose odds are protected.
   */
  exportHistory(
    wheelId: string | null,
    grants: readonly LockGrant[],
    onBatch: (draws: Draw[]) => void | Promise<void>,
  ): Promise<number>;
  /** Needs a grant for each locked wheel. Pools stay as they are. */
  clearHistory(wheelId: string | null, grants?: readonly LockGrant[]): Promise<void>;
}

export function createHistoryActions(context: ActionContext): HistoryActions {
  const { crypto, journal, lockGuard, wheels, enqueue, runChange } = context;
  const { history } = context.repositories;

  async function findIdsWithDraws(wheelId: string | null): Promise<Set<string>> {
    const ids = (await history.listWheels()).map(({ id }) => id);
    return new Set(ids.filter((id) => wheelId === null || id === wheelId));
  }

  async function findWheelsWithDraws(wheelId: string | null): Promise<Wheel[]> {
    const idsWithDraws = await findIdsWithDraws(wheelId);
    return wheels.list().filter(({ id }) => idsWithDraws.has(id));
  }

  function readHistory(wheelId: string | null, cursor?: number): Promise<HistoryBatch> {
    return enqueue(() => history.readBatch(wheelId, cursor));
  }

  return {
    readHistory,
    listHistoryWheels: () => enqueue(history.listWheels),
    findWheelsWithDraws: (wheelId) => enqueue(() => findWheelsWithDraws(wheelId)),

    async exportHistory(wheelId, grants, onBatch) {
      const exportedWheels = await enqueue(() => findWheelsWithDraws(wheelId));
      return lockGuard.runAuthorized(exportedWheels.filter(areOddsProtected), grants, async () => {
        let unreadablePageCount = 0;
        let cursor: number | null | undefined;
        while (cursor !== null) {
          const batch: HistoryBatch = await readHistory(wheelId, cursor);
          await onBatch(batch.draws);
          unreadablePageCount += batch.unreadablePageCount;
          cursor = batch.nextCursor;
        }
        return unreadablePageCount;
      });
    },

    clearHistory: (wheelId, grants = []) =>
      runChange(async () =>
        lockGuard.runAuthorized(await findWheelsWithDraws(wheelId), grants, async () => {
          await journal.begin({ type: 'clearHistory', id: crypto.createId(), wheelId });
          await journal.finish();
          // Draws remain if a page or the index was unreadable only during the removal.
          if ((await findIdsWithDraws(wheelId)).size > 0) {
            throw new ActionError('storageFailed', `Draws remain for wheelId ${wheelId}`);
          }
        }),
      ),
  };
}
