import type { SegmentSource } from '../../domain/segments';
import type { SharePayload } from '../../domain/sharePayload';

/** The wheel of `payload` before its first spin. */
export function createSegmentSource({
  options,
  oddsMode,
  hiddenOdds,
}: SharePayload): SegmentSource {
  return {
    oddsMode,
    hiddenOdds,
    options: options.map((option, index) => ({
      ...option,
      id: String(index),
      winCount: 0,
      removed: false,
    })),
  };
}
