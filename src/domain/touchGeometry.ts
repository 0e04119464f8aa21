const DEGREES_PER_RADIAN = 180 / Math.PI;
/** Near the hub, a slight movement sweeps a large angle. Closer touches count as this far out. */
const MIN_RADIUS_FRACTION = 0.4;
/** Degrees a second. */
const MAX_VELOCITY = 2400;

/** A position relative to the hub, with y pointing down, and its velocity in points a second. */
export interface Touch {
  x: number;
  y: number;
  velocityX: number;
  velocityY: number;
}

/** Returns the clockwise angle of a position relative to the hub, from -180 to 180 inclusive. */
export function getTouchAngle(x: number, y: number): number {
  'worklet';
  return Math.atan2(y, x) * DEGREES_PER_RADIAN;
}

/** Returns the clockwise velocity in degrees a second that `touch` gives a wheel of `radius`. */
export function getAngularVelocity({ x, y, velocityX, velocityY }: Touch, radius: number): number {
  'worklet';
  // A flick often ends beyond the rim. It then counts as ending on the rim.
  const distance = Math.min(radius, Math.max(Math.hypot(x, y), radius * MIN_RADIUS_FRACTION));
  const velocity = ((x * velocityY - y * velocityX) / distance ** 2) * DEGREES_PER_RADIAN;
  return Math.max(-MAX_VELOCITY, Math.min(MAX_VELOCITY, velocity));
}
