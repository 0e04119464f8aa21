import type { Wheel } from '../domain/wheel';
import { applyWin, revertLastWin } from '../domain/wheelChanges';
import type { Repositories } from './repositories';
import type { PendingOperation } from './repositories/storageSchema';
import type { StateStores } from './state';
import type { WheelAccess } from './wheelAccess';

/** Makes changes of several keys survive a failed write or a terminated process. */
export interface Journal {
  /** Stores the operation. If this rejects, the operation is not applied in this process. */
  begin(operation: PendingOperation): Promise<void>;
  /** Takes over the operations that an earlier process left in storage. */
  resume(operations: PendingOperation[]): void;
  /** Applies and removes every pending operation. Each step is idempotent, so retrying is safe. */
  finish(): Promise<void>;
  /** Forgets the pending operations without applying them. */
  discard(): void;
}

export function createJournal(
  { data }: StateStores,
  repositories: Repositories,
  wheels: WheelAccess,
): Journal {
  const { history, pendingOperations } = repositories;
  let operations: PendingOperation[] = [];
  /** A write that rejects may still have been stored. Such a record is removed, never applied. */
  let rejectedIds: string[] = [];

  async function updateStoredWheel(
    wheelId: string,
    update: (wheel: Wheel) => Wheel,
  ): Promise<void> {
    // Storage, not memory, knows whether an interrupted attempt has already written the wheel.
    const wheel = await repositories.wheels.read(wheelId);
    if (wheel) await wheels.write(update(wheel));
  }

  async function applyOperation(operation: PendingOperation): Promise<void> {
    switch (operation.type) {
      case 'draw': {
        const { draw, position } = operation;
        const pageNumber = await history.appendDraw(draw, position);
        return updateStoredWheel(draw.wheelId, (wheel) => applyWin(wheel, draw, pageNumber));
      }
      case 'putBack':
        await history.markReturned(operation.drawId, operation.pageNumber, operation.returnedAt);
        return updateStoredWheel(operation.wheelId, revertLastWin);
      case 'clearHistory':
        return history.removeDraws(operation.wheelId);
    }
  }

  return {
    async begin(operation) {
      try {
        await pendingOperations.write(operation);
        operations.push(operation);
      } catch (error) {
        rejectedIds.push(operation.id);
        throw error;
      }
    },

    resume(storedOperations) {
      operations = storedOperations;
    },

    async finish() {
      for (const id of rejectedIds) await pendingOperations.remove(id);
      rejectedIds = [];

      for (const operation of operations) {
        try {
          await applyOperation(operation);
          await pendingOperations.remove(operation.id);
          operations = operations.filter((other) => other !== operation);
        } finally {
          data.setState(({ historyRevision }) => ({
            historyRevision: historyRevision + 1,
            hasUnfinishedOperation: operations.includes(operation),
          }));
        }
      }
    },

    discard() {
      operations = [];
      rejectedIds = [];
    },
  };
}
