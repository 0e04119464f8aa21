import type { z } from 'zod';

import type { DocumentStorage } from './documentStorage';

/** Values stored under one key each: a prefix followed by the id. */
export interface CollectionRepository<Value> {
  readAll(): Promise<{ values: Value[]; unreadableCount: number }>;
  /** Returns undefined if the value is missing or corrupt. */
  read(id: string): Promise<Value | undefined>;
  write(value: Value): Promise<void>;
  remove(id: string): Promise<void>;
}

export function createCollectionRepository<Value extends { id: string }>(
  documents: DocumentStorage,
  keyPrefix: string,
  schema: z.ZodType<Value>,
): CollectionRepository<Value> {
  return {
    async readAll() {
      const keys = await documents.listKeys(keyPrefix);
      // One read a key: on Android, one oversized value fails a whole multiGet.
      const results = await Promise.all(keys.map((key) => documents.tryRead(key, schema)));
      return {
        values: results.flatMap(({ value }) => value ?? []),
        unreadableCount: results.filter(({ status }) => status === 'unreadable').length,
      };
    },
    read: async (id) => (await documents.read(keyPrefix + id, schema)).value,
    write: (value) => documents.write(keyPrefix + value.id, value),
    remove: (id) => documents.remove(keyPrefix + id),
  };
}
