import { computeIntegerWeights, computeSum, type WeightedOption } from './odds';
import { sampleInteger, type RandomSource } from './random';
import type { OddsMode } from './wheelContent';

export interface Selection<Candidate> {
  winner: Candidate;
  probability: number;
}

/** Selects an eligible option, each with exactly its share of the integer weights. */
export function selectWinner<Candidate extends WeightedOption>(
  options: readonly Candidate[],
  oddsMode: OddsMode,
  random: RandomSource,
): Selection<Candidate> {
  const weights = computeIntegerWeights(options, oddsMode);
  const totalWeight = computeSum(weights);
  let remainder = totalWeight > 0 ? sampleInteger(random, totalWeight) : 0;

  for (const [index, winner] of options.entries()) {
    const weight = weights[index] ?? 0;
    if (remainder < weight) return { winner, probability: weight / totalWeight };
    remainder -= weight;
  }
  throw new RangeError(`options must include an eligible option, none of ${options.length} is`);
}
