/** Inclusive bounds of the values that a wheel stores. Text lengths are in Unicode code points. */
export const LIMITS = {
  wheelNameLength: { min: 1, max: 60 },
  optionNameLength: { min: 1, max: 40 },
  optionCount: { min: 2, max: 100 },
  weight: { min: 0.1, max: 1000 },
  maxWins: { min: 1, max: 999 },
  theme: { min: 0, max: 6 },
  speed: { min: 1, max: 5 },
  durationSec: { min: 2, max: 20 },
} as const;

export interface Range {
  readonly min: number;
  readonly max: number;
}
