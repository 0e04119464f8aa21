import { wheelSchema, type Wheel } from '../../domain/wheel';
import type { KeyValueStorage } from '../../services/KeyValueStorage';
import { createCollectionRepository, type CollectionRepository } from './collectionRepository';
import { createDocumentStorage } from './documentStorage';
import { createHistoryRepository, type HistoryRepository } from './historyRepository';
import { createSettingsRepository, type SettingsRepository } from './settingsRepository';
import {
  HISTORY_INDEX_KEY,
  KEY_PREFIXES,
  pendingOperationSchema,
  type PendingOperation,
} from './storageSchema';

export interface Repositories {
  wheels: CollectionRepository<Wheel>;
  pendingOperations: CollectionRepository<PendingOperation>;
  settings: SettingsRepository;
  history: HistoryRepository;
  /** Removes every key, unreadable ones included. */
  removeAll(): Promise<void>;
}

export function createRepositories(storage: KeyValueStorage): Repositories {
  const documents = createDocumentStorage(storage);
  const history = createHistoryRepository(documents);

  return {
    wheels: createCollectionRepository(documents, KEY_PREFIXES.wheel, wheelSchema),
    pendingOperations: createCollectionRepository(
      documents,
      KEY_PREFIXES.pendingOperation,
      pendingOperationSchema,
    ),
    settings: createSettingsRepository(documents),
    history,
    async removeAll() {
      history.invalidateCache();
      // Keys that refer to other keys go first, so that an interruption leaves valid data.
      const pendingKeys = await documents.listKeys(KEY_PREFIXES.pendingOperation);
      const keys = new Set([...pendingKeys, HISTORY_INDEX_KEY, ...(await documents.listKeys(''))]);
      for (const key of keys) await documents.remove(key);
    },
  };
}
