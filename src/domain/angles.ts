// Angles are in degrees, and positive is clockwise. A face angle is measured on the wheel from the
// start of segment 0. At rotation 0, face angle 0 is under the pointer.

export const FULL_TURN = 360;

/** Returns the equivalent of `angle` from 0 (inclusive) to 360 (exclusive). */
export function normalizeAngle(angle: number): number {
  'worklet';
  return ((angle % FULL_TURN) + FULL_TURN) % FULL_TURN;
}

/** Returns the signed difference `to - from`, from -180 (inclusive) to 180 (exclusive). */
export function getShortestDelta(from: number, to: number): number {
  'worklet';
  return normalizeAngle(to - from + FULL_TURN / 2) - FULL_TURN / 2;
}

/** Returns the face angle under the pointer, from 0 (inclusive) to 360 (exclusive). */
export function getPointerAngle(rotation: number): number {
  'worklet';
  return normalizeAngle(-rotation);
}

/**
 * Returns the index of the segment under the pointer. `endAngles` is ascending and ends at 360.
 * A segment includes its start angle and excludes its end angle.
 */
export function findSegmentIndex(endAngles: readonly number[], rotation: number): number {
  'worklet';
  const pointerAngle = getPointerAngle(rotation);
  return endAngles.findIndex((endAngle) => pointerAngle < endAngle);
}
