import { countPool } from '../../../domain/eligibility';
import type { Wheel } from '../../../domain/wheel';

export const EMPTY_POOL_MESSAGE = 'Everyone has been picked — Reset pool';

/** Returns eligible of enabled options: "12 of 20 left". */
export function describePool({ options }: Wheel): string {
  const { eligibleCount, enabledCount } = countPool(options);
  return `${eligibleCount} of ${enabledCount} left`;
}
