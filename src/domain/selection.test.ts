import { createNames, createWheel } from '../../test/factories';
import { createScriptedRandom, createSeededRandom } from '../../test/random';
import { sampleInteger } from './random';
import { selectWinner } from './selection';

function countWins(options, oddsMode, randomSources) {
  const winCounts = options.map(() => 0);
  for (const random of randomSources)
    winCounts[selectWinner(options, oddsMode, random).winner.order] += 1;
  return winCounts;
}

/** One source for each integer below `count`. */
function enumerateValues(count) {
  return Array.from({ length: count }, (_, value) => createScriptedRandom(value));
}

function computeChiSquare(observedCounts, expectedCounts) {
  return observedCounts.reduce(
    (sum, count, index) => sum + (count - expectedCounts[index]) ** 2 / expectedCounts[index],
    0,
  );
}

function createWeightedOptions(weights) {
  return createWheel({ options: weights.map((weight) => ({ weight })) }).options;
}

describe('sampleInteger', () => {
  it('accepts the last value of the last whole multiple of the bound', () => {
    // 4,294,967,200 is the largest multiple of 100 within 2^32.
    expect(sampleInteger(createScriptedRandom(4_294_967_199, 5), 100)).toBe(99);
  });

  it('rejects every value past the last whole multiple of the bound', () => {
    const rejectedValues = Array.from({ length: 96 }, (_, offset) => 4_294_967_200 + offset);

    expect(sampleInteger(createScriptedRandom(...rejectedValues, 97), 100)).toBe(97);
  });

  it.each([0, -1, 1.5, NaN, 2 ** 32 + 1])('throws for the bound %p', (bound) => {
    expect(() => sampleInteger(createSeededRandom(1), bound)).toThrow(RangeError);
  });
});

describe('selectWinner', () => {
  it('gives each option exactly its weight in tenths across the integer range', () => {
    const options = createWeightedOptions([0.1, 0.7, 2.3, 1000, 1.1]);

    expect(countWins(options, 'weighted', enumerateValues(10_042))).toEqual([1, 7, 23, 10_000, 11]);
  });

  it('gives each option exactly one integer in fair mode, whatever its weight', () => {
    const options = createWeightedOptions([0.1, 1000, 5]);

    expect(countWins(options, 'fair', enumerateValues(3))).toEqual([1, 1, 1]);
  });

  it('gives no integer to a disabled, removed or capped option', () => {
    const { options } = createWheel({
      options: [{ enabled: false }, {}, { removed: true }, { maxWins: 1, winCount: 1 }, {}],
    });

    expect(countWins(options, 'weighted', enumerateValues(20))).toEqual([0, 10, 0, 0, 10]);
  });

  it("reports the winner's share of the eligible weight", () => {
    const { options } = createWheel({
      options: [{ weight: 1 }, { weight: 3 }, { weight: 6, enabled: false }],
    });

    expect(selectWinner(options, 'weighted', createScriptedRandom(10)).probability).toBe(0.75);
  });

  it('throws when no option is eligible', () => {
    const { options } = createWheel({ options: [{ removed: true }, { removed: true }] });

    expect(() => selectWinner(options, 'fair', createSeededRandom(1))).toThrow(RangeError);
  });

  it('passes a chi-square test in fair mode', () => {
    const { options } = createWheel({ options: createNames(20) });

    const winCounts = countWins(options, 'fair', Array(20_000).fill(createSeededRandom(7)));

    // The critical value for 19 degrees of freedom at p = 0.01.
    expect(computeChiSquare(winCounts, Array(20).fill(1000))).toBeLessThan(36.19);
  });

  it('passes a chi-square test in weighted mode', () => {
    const options = createWeightedOptions([0.5, 1.5, 3, 5, 10]);

    const winCounts = countWins(options, 'weighted', Array(20_000).fill(createSeededRandom(7)));

    // The critical value for 4 degrees of freedom at p = 0.01.
    expect(computeChiSquare(winCounts, [500, 1500, 3000, 5000, 10_000])).toBeLessThan(13.28);
  });
});
