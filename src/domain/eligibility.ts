import type { Option } from './wheel';

export type PoolState = Pick<Option, 'enabled' | 'removed' | 'maxWins' | 'winCount'>;
export type OptionStatus = 'eligible' | 'disabled' | 'removed' | 'capped';

export interface PoolCounts {
  eligibleCount: number;
  enabledCount: number;
  disabledCount: number;
  winCount: number;
}

export function getOptionStatus(option: PoolState): OptionStatus {
  if (!option.enabled) return 'disabled';
  if (option.removed) return 'removed';
  if (option.maxWins !== null && option.winCount >= option.maxWins) return 'capped';
  return 'eligible';
}

export function isEligible(option: PoolState): boolean {
  return getOptionStatus(option) === 'eligible';
}

export function countPool(options: readonly PoolState[]): PoolCounts {
  const enabledCount = options.filter((option) => option.enabled).length;
  return {
    eligibleCount: options.filter(isEligible).length,
    enabledCount,
    disabledCount: options.length - enabledCount,
    winCount: options.reduce((total, option) => total + option.winCount, 0),
  };
}
