/** In degrees per second. */
const CRUISE_SPEED = 130;
const STOP_SPEED = 2;
const RESPONSE_TIME_MS = 300;
/** Limits the step after dropped frames or a return from the background. */
const MAX_STEP_MS = 100;

/** The rotation of the lights around the wheel's axis, in degrees and degrees per second. */
export interface Highlight {
  angle: number;
  speed: number;
}

/**
 * Eases the highlight to its cruise speed while `isDriven`, and otherwise to a speed of exactly 0.
 * It follows time, not the wheel: reading the rotation would block on the UI thread every frame.
 */
export function advanceHighlight(
  highlight: Highlight,
  elapsedMs: number,
  isDriven: boolean,
): Highlight {
  const stepMs = Math.min(elapsedMs, MAX_STEP_MS);
  const targetSpeed = isDriven ? CRUISE_SPEED : 0;
  const speed =
    targetSpeed + (highlight.speed - targetSpeed) * Math.exp(-stepMs / RESPONSE_TIME_MS);
  return {
    angle: (highlight.angle + (speed * stepMs) / 1000) % 360,
    speed: !isDriven && speed < STOP_SPEED ? 0 : speed,
  };
}
