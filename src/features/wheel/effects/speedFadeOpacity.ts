/** In degrees per second. Labels are unreadable well before the fade is strong. */
const FADE_START_SPEED = 200;
const FADE_FULL_SPEED = 1000;
const MAX_OPACITY = 0.8;
/** Rounding to steps too small to see skips the view update on most frames. */
const OPACITY_STEP = 0.025;
const SMOOTHING_TIME_MS = 110;

/** Returns the speed in degrees per second, smoothed, after a move of `stepAngle` in `elapsedMs`. */
export function smoothSpeed(speed: number, stepAngle: number, elapsedMs: number): number {
  'worklet';
  const intervalMs = Math.max(elapsedMs, 1);
  const currentSpeed = (Math.abs(stepAngle) * 1000) / intervalMs;
  return speed + (currentSpeed - speed) * Math.min(1, intervalMs / SMOOTHING_TIME_MS);
}

export function computeFadeOpacity(speed: number): number {
  'worklet';
  const progress = (speed - FADE_START_SPEED) / (FADE_FULL_SPEED - FADE_START_SPEED);
  const opacity = MAX_OPACITY * Math.min(1, Math.max(0, progress));
  return Math.round(opacity / OPACITY_STEP) * OPACITY_STEP;
}
