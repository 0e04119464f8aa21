import type { KeyValueStorage } from '../src/services/KeyValueStorage';

export interface FaultyStorage extends KeyValueStorage {
  setWritesFailing(isFailing: boolean): void;
}

/** Passes every call to `storage`, and rejects writes on request as a full device would. */
export function createFaultyStorage(storage: KeyValueStorage): FaultyStorage {
  let areWritesFailing = false;
  return {
    getItem: (key) => storage.getItem(key),
    getAllKeys: () => storage.getAllKeys(),
    removeItem: (key) => storage.removeItem(key),
    async setItem(key, value) {
      if (areWritesFailing) throw new Error(`Injected write failure for key ${key}`);
      await storage.setItem(key, value);
    },
    setWritesFailing(isFailing) {
      areWritesFailing = isFailing;
    },
  };
}
