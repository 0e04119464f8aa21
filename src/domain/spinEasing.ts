const RAMP_MS = 600;
const MAX_RAMP_FRACTION = 0.2;

/** Times are fractions of the duration, and velocities are multiples of the mean velocity. */
export interface SpinEasing {
  rampEnd: number;
  initialVelocity: number;
  peakVelocity: number;
}

/**
 * Describes a spin of `distance` degrees that starts at `velocity` degrees a second. The velocity
 * ramps smoothly to a peak, then falls with the square of the remaining time.
 */
export function createSpinEasing(
  distance: number,
  durationMs: number,
  velocity: number,
): SpinEasing {
  'worklet';
  const initialVelocity = Math.max(0, (velocity * durationMs) / 1000 / distance);
  // The last bound keeps a very fast flick from covering the whole distance during the ramp.
  const rampEnd = Math.min(RAMP_MS / durationMs, MAX_RAMP_FRACTION, 0.5 / initialVelocity);
  // The areas under the ramp and the deceleration must sum to 1.
  const peakVelocity = (1 - (rampEnd * initialVelocity) / 2) / (rampEnd / 2 + (1 - rampEnd) / 3);
  return { rampEnd, initialVelocity, peakVelocity };
}

/** Returns the fraction of the distance covered at `time`, which runs from 0 to 1 inclusive. */
export function evaluateSpinEasing(easing: SpinEasing, time: number): number {
  'worklet';
  const { rampEnd, initialVelocity, peakVelocity } = easing;
  if (time < rampEnd) {
    const rampTime = time / rampEnd;
    const smoothstepIntegral = rampTime ** 3 - rampTime ** 4 / 2;
    return initialVelocity * time + (peakVelocity - initialVelocity) * rampEnd * smoothstepIntegral;
  }
  const remainingTime = (1 - time) / (1 - rampEnd);
  return 1 - (peakVelocity * (1 - rampEnd) * remainingTime ** 3) / 3;
}
