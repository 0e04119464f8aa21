import type { SegmentSource } from '../../domain/segments';

type ExampleOption = SegmentSource['options'][number];

/** Returns one eligible option a color, for the picture of a wheel. A missing weight is 1. */
export function createExampleOptions(
  colors: readonly string[],
  weights: readonly number[] = [],
): ExampleOption[] {
  return colors.map((color, index) => ({
    id: color,
    name: '',
    color,
    icon: null,
    weight: weights[index] ?? 1,
    enabled: true,
    removed: false,
    maxWins: null,
    winCount: 0,
  }));
}
