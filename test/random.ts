import { createHash } from 'node:crypto';

/** A reproducible RandomSource: SHA-256 of the seed and a counter. */
export function createSeededRandom(seed) {
  let counter = 0;
  return {
    getUint32: () => createHash('sha256').update(`${seed}:${counter++}`).digest().readUInt32BE(),
  };
}

/** Returns `values` in order, then seeded values. With fair odds, value N selects eligible option N. */
export function createScriptedRandom(...values) {
  const fallback = createSeededRandom(1);
  return {
    getUint32: () => values.shift() ?? fallback.getUint32(),
    enqueue: (...nextValues) => values.push(...nextValues),
  };
}
