import { z } from 'zod';

import { FULL_TURN } from './angles';
import { isEligible } from './eligibility';
import { computeIntegerWeights, computeSum, type WeightedOption } from './odds';
import { idSchema, type Option } from './wheel';
import type { OddsMode } from './wheelContent';

const MIN_ARC = 1;

export const segmentSchema = z.object({
  optionId: idSchema,
  name: z.string(),
  color: z.string(),
  icon: z.string().nullable(),
  /** Face angles: the start is inclusive and the end is exclusive. */
  startAngle: z.number(),
  endAngle: z.number(),
  /** False for a segment that cannot win, which is drawn grey. */
  eligible: z.boolean(),
});
export type Segment = z.infer<typeof segmentSchema>;

export interface SegmentSource {
  options: readonly (WeightedOption & Pick<Option, 'id' | 'name' | 'color' | 'icon'>)[];
  oddsMode: OddsMode;
  hiddenOdds: boolean;
}

/** Divides 360° in proportion to `weights`. Arcs below MIN_ARC are raised and the others shrink. */
function computeArcs(weights: readonly number[]): number[] {
  let proportionalWeights = weights;
  // Raising one arc shrinks the others, which can take another arc below the minimum.
  for (;;) {
    const raisedCount = weights.length - proportionalWeights.length;
    const degreesPerWeight = (FULL_TURN - raisedCount * MIN_ARC) / computeSum(proportionalWeights);
    const remaining = proportionalWeights.filter((weight) => weight * degreesPerWeight >= MIN_ARC);
    if (remaining.length === proportionalWeights.length) {
      return weights.map((weight) => Math.max(MIN_ARC, weight * degreesPerWeight));
    }
    proportionalWeights = remaining;
  }
}

/** Returns the segments to draw, clockwise. The last one ends at exactly 360°. */
export function computeSegments({ options, oddsMode, hiddenOdds }: SegmentSource): Segment[] {
  const isPoolEmpty = !options.some(isEligible);
  const drawnOptions = options.filter(
    (option) => option.enabled && (isPoolEmpty || !option.removed),
  );
  const arcs = computeArcs(
    hiddenOdds || isPoolEmpty
      ? drawnOptions.map(() => 1)
      : computeIntegerWeights(drawnOptions, oddsMode),
  );

  let endAngle = 0;
  return drawnOptions.map((option, index) => {
    const startAngle = endAngle;
    endAngle = index === arcs.length - 1 ? FULL_TURN : startAngle + (arcs[index] ?? 0);
    return {
      optionId: option.id,
      name: option.name,
      color: option.color,
      icon: option.icon,
      startAngle,
      endAngle,
      eligible: isEligible(option),
    };
  });
}

/** Returns the rotation that puts the middle of the first eligible segment under the pointer. */
export function getInitialRotation(segments: readonly Segment[]): number {
  const segment = segments.find(({ eligible }) => eligible) ?? segments[0];
  return segment ? -(segment.startAngle + segment.endAngle) / 2 : 0;
}
