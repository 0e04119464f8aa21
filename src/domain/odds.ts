import { isEligible, type PoolState } from './eligibility';
import type { OddsMode } from './wheelContent';

export type WeightedOption = PoolState & { weight: number };

export function computeSum(values: readonly number[]): number {
  return values.reduce((total, value) => total + value, 0);
}

/** One integer an option: 0 if ineligible, 1 in fair mode, otherwise its weight in tenths. */
export function computeIntegerWeights(
  options: readonly WeightedOption[],
  oddsMode: OddsMode,
): number[] {
  return options.map((option) => {
    if (!isEligible(option)) return 0;
    return oddsMode === 'fair' ? 1 : Math.round(option.weight * 10);
  });
}

/** One probability an option, in the order of `options`. All are 0 when none is eligible. */
export function computeProbabilities(
  options: readonly WeightedOption[],
  oddsMode: OddsMode,
): number[] {
  const weights = computeIntegerWeights(options, oddsMode);
  const totalWeight = computeSum(weights);
  return weights.map((weight) => (weight === 0 ? 0 : weight / totalWeight));
}

const SMALLEST_PERCENTAGE = 0.1;
const percentageFormat = new Intl.NumberFormat(undefined, {
  minimumFractionDigits: 1,
  maximumFractionDigits: 1,
});

/** Formats a probability with one decimal. A non-zero value that rounds to 0 reads "<0.1%". */
export function formatPercentage(probability: number): string {
  const percentage = Math.round(probability * 1000) / 10;
  if (probability > 0 && percentage === 0) {
    return `<${percentageFormat.format(SMALLEST_PERCENTAGE)}%`;
  }
  return `${percentageFormat.format(percentage)}%`;
}
