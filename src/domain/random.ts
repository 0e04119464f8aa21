export interface RandomSource {
  /** Returns a uniform integer from 0 (inclusive) to 2^32 (exclusive). */
  getUint32(): number;
}

const UINT32_COUNT = 2 ** 32;

/**
 * Returns a uniform integer from 0 (inclusive) to `bound` (exclusive). Values past the largest
 * multiple of `bound` are rejected, because their remainders would favor the low results.
 */
export function sampleInteger(random: RandomSource, bound: number): number {
  if (!Number.isInteger(bound) || bound < 1 || bound > UINT32_COUNT) {
    throw new RangeError(`bound must be an integer from 1 to 2^32, received ${bound}`);
  }
  const acceptedCount = UINT32_COUNT - (UINT32_COUNT % bound);
  let value = random.getUint32();
  while (value >= acceptedCount) value = random.getUint32();
  return value % bound;
}

/** Returns a uniform number from 0 (inclusive) to 1 (exclusive). */
export function sampleFraction(random: RandomSource): number {
  return random.getUint32() / UINT32_COUNT;
}
