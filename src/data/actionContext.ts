import { Mutex } from 'async-mutex';

import type { Wheel } from '../domain/wheel';
import type { CryptoService } from '../services/CryptoService';
import type { KeyValueStorage } from '../services/KeyValueStorage';
import { ActionError } from './errors';
import { createJournal, type Journal } from './journal';
import { createLockGuard, type LockGrant, type LockGuard } from './lockGuard';
import { createRepositories, type Repositories } from './repositories';
import { createStateStores, type StateStores } from './state';
import { createWheelAccess, type WheelAccess } from './wheelAccess';

export interface DataServices {
  storage: KeyValueStorage;
  crypto: CryptoService;
}

/** What the action modules share. */
export interface ActionContext extends StateStores {
  crypto: CryptoService;
  repositories: Repositories;
  wheels: WheelAccess;
  journal: Journal;
  lockGuard: LockGuard;
  /** The one queue for storage access. Tasks run in call order and never overlap. */
  enqueue<Result>(task: () => Promise<Result>): Promise<Result>;
  assertNotSpinning(): void;
  /** Queues a change after any pending operation. Refused while a spin runs. */
  runChange<Result>(change: () => Promise<Result>): Promise<Result>;
  /** `runChange` for an action that the wheel's lock protects. */
  runProtectedChange<Result>(
    wheelId: string,
    grant: LockGrant | undefined,
    change: (wheel: Wheel) => Promise<Result>,
  ): Promise<Result>;
}

export function getTimestamp(): string {
  return new Date().toISOString();
}

export function createActionContext({ storage, crypto }: DataServices): ActionContext {
  const stores = createStateStores();
  const repositories = createRepositories(storage);
  const wheels = createWheelAccess(stores, repositories);
  const journal = createJournal(stores, repositories, wheels);
  const lockGuard = createLockGuard();
  const mutex = new Mutex();

  function assertNotSpinning(): void {
    const { status, wheelId } = stores.spin.getState();
    if (status === 'spinning') throw new ActionError('spinRunning', `Wheel ${wheelId} is spinning`);
  }

  async function runChange<Result>(change: () => Promise<Result>): Promise<Result> {
    assertNotSpinning();
    return mutex.runExclusive(async () => {
      await journal.finish();
      return change();
    });
  }

  return {
    ...stores,
    crypto,
    repositories,
    wheels,
    journal,
    lockGuard,
    enqueue: (task) => mutex.runExclusive(task),
    assertNotSpinning,
    runChange,
    runProtectedChange: (wheelId, grant, change) =>
      runChange(() => {
        const wheel = wheels.get(wheelId);
        return lockGuard.runAuthorized([wheel], [grant], () => change(wheel));
      }),
  };
}
