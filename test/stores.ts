import { createHash, randomUUID } from 'node:crypto';

import { createStores } from '../src/data/createStores';
import { createMemoryStorage } from './memoryStorage';
import { createScriptedRandom } from './random';
import { createStorageEntries } from './storedData';

/** Jest's expo-crypto mock returns zeros, so tests use Node's implementations. */
export function createTestCrypto(random = createScriptedRandom()) {
  return {
    random,
    createId: () => randomUUID(),
    hashText: async (text) => createHash('sha256').update(text).digest('hex'),
  };
}

/** Launches the data layer on `storage`, or on a new storage that holds the other fields. */
export async function launchStores({
  storage = undefined,
  random = createScriptedRandom(),
  ...storedData
} = {}) {
  const usedStorage = storage ?? createMemoryStorage(createStorageEntries(storedData));
  const stores = createStores({ storage: usedStorage, crypto: createTestCrypto(random) });
  await stores.actions.loadData();
  return {
    ...stores,
    storage: usedStorage,
    random,
    getWheel: (wheelId = 'wheel-1') => stores.data.getState().wheels[wheelId],
  };
}

/** Starts a spin and returns its plan. */
export async function startSpin({ actions, spin }, wheelId = 'wheel-1') {
  await actions.setActiveWheel(wheelId);
  await actions.startSpin({ angle: 0, velocity: 0 });
  return spin.getState().plan;
}

/** Runs a spin up to its reveal and returns its plan. */
export async function completeSpin(stores, wheelId = 'wheel-1') {
  const plan = await startSpin(stores, wheelId);
  await stores.actions.finishSpin(plan.drawId);
  return plan;
}
