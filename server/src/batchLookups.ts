import { setImmediate as waitForNextTurn } from 'node:timers/promises';

interface Batch {
  readonly keys: string[];
  readonly result: Promise<Map<string, string>>;
}

/**
 * Returns a function that looks up one key. The calls made in one turn of the event loop share one
 * call to `findValues`, and its failure. Nothing is cached between turns.
 */
export function batchLookups(
  findValues: (keys: string[]) => Promise<Map<string, string>>,
): (key: string) => Promise<string | null> {
  let openBatch: Batch | null = null;

  function createBatch(): Batch {
    const keys: string[] = [];
    const result = waitForNextTurn().then(() => {
      openBatch = null;
      return findValues(keys);
    });
    return { keys, result };
  }

  return async (key) => {
    openBatch ??= createBatch();
    openBatch.keys.push(key);
    const values = await openBatch.result;
    return values.get(key) ?? null;
  };
}
