import { z } from 'zod';

import type { KeyValueStorage } from '../../services/KeyValueStorage';
import { ActionError } from '../errors';
import { FORMAT_VERSION } from './storageSchema';

export type ReadResult<Value> =
  { status: 'found'; value: Value } | { status: 'missing' | 'unreadable'; value?: undefined };

/** Versioned JSON values. Every storage failure rejects with the code `storageFailed`. */
export interface DocumentStorage {
  /** A value that is corrupt or has another format version is `unreadable`. */
  read<Value>(key: string, schema: z.ZodType<Value>): Promise<ReadResult<Value>>;
  /** Like `read`, but a storage failure is also `unreadable`. */
  tryRead<Value>(key: string, schema: z.ZodType<Value>): Promise<ReadResult<Value>>;
  write(key: string, value: unknown): Promise<void>;
  remove(key: string): Promise<void>;
  listKeys(prefix: string): Promise<string[]>;
}

const envelopeSchema = z.object({ version: z.literal(FORMAT_VERSION), data: z.unknown() });

export function serializeDocument(data: unknown): string {
  return JSON.stringify({ version: FORMAT_VERSION, data });
}

function parseDocument<Value>(text: string, schema: z.ZodType<Value>): ReadResult<Value> {
  try {
    return { status: 'found', value: schema.parse(envelopeSchema.parse(JSON.parse(text)).data) };
  } catch {
    return { status: 'unreadable' };
  }
}

async function callStorage<Result>(
  description: string,
  call: () => Promise<Result>,
): Promise<Result> {
  try {
    return await call();
  } catch (cause) {
    throw new ActionError('storageFailed', `Storage failed to ${description}`, { cause });
  }
}

/** Returns the numbers that follow `prefix` in `keys`, highest first. */
export function parseKeyNumbers(keys: readonly string[], prefix: string): number[] {
  return keys
    .map((key) => Number(key.slice(prefix.length)))
    .filter(Number.isInteger)
    .sort((first, second) => second - first);
}

export function createDocumentStorage(storage: KeyValueStorage): DocumentStorage {
  async function read<Value>(key: string, schema: z.ZodType<Value>): Promise<ReadResult<Value>> {
    const text = await callStorage(`read ${key}`, () => storage.getItem(key));
    return text === null ? { status: 'missing' } : parseDocument(text, schema);
  }

  return {
    read,
    tryRead: (key, schema) => read(key, schema).catch(() => ({ status: 'unreadable' })),
    write: (key, value) =>
      callStorage(`write ${key}`, () => storage.setItem(key, serializeDocument(value))),
    remove: (key) => callStorage(`remove ${key}`, () => storage.removeItem(key)),
    async listKeys(prefix) {
      const keys = await callStorage('list keys', () => storage.getAllKeys());
      return keys.filter((key) => key.startsWith(prefix));
    },
  };
}
