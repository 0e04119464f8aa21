import type { Draw } from '../../domain/draw';
import { areOddsProtected } from '../../domain/lock';
import type { Wheel } from '../../domain/wheel';
import type { ActionContext } from '../actionContext';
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

  async function findWheelsWithDraws(wheelId: string | null): Promise<Wheel[]> {
    const idsWithDraws = new Set((await history.listWheels()).map(({ id }) => id));
    return wheels
      .list()
      .filter(({ id }) => idsWithDraws.has(id) && (wheelId === null || id === wheelId));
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
        }),
      ),
  };
}
