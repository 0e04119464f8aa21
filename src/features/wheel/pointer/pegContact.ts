import { findSegmentIndex, getPointerAngle } from '../../../domain/angles';

/** The flapper's half width, in degrees of the wheel. */
const MAX_CONTACT_ARC = 4;
/** A spin ends at least this share of an arc from its edges, so the flapper then rests straight. */
const MAX_CONTACT_SHARE = 0.1;

/**
 * Returns how far the next peg has pushed the flapper, from 0 (no contact) to 1 (about to slip past).
 * `direction` is 1 for a clockwise wheel and -1 for a counterclockwise one.
 */
export function computePegContact(
  endAngles: readonly number[],
  rotation: number,
  direction: number,
): number {
  'worklet';
  const index = findSegmentIndex(endAngles, rotation);
  const startAngle = endAngles[index - 1] ?? 0;
  const endAngle = endAngles[index];
  if (endAngle === undefined || endAngles.length < 2) return 0;
  // A clockwise wheel brings ever lower face angles under the pointer.
  const pointerAngle = getPointerAngle(rotation);
  const distance = direction > 0 ? pointerAngle - startAngle : endAngle - pointerAngle;
  const contactArc = Math.min(MAX_CONTACT_ARC, (endAngle - startAngle) * MAX_CONTACT_SHARE);
  return Math.max(0, 1 - distance / contactArc);
}
