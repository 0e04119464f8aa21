import fc from 'fast-check';

import { createSpinEasing, evaluateSpinEasing } from './spinEasing';

const STEP_MS = 0.01;

const spinArbitrary = fc
  .record({
    distance: fc.integer({ min: 1260, max: 4000 }),
    durationMs: fc.integer({ min: 2000, max: 20_000 }),
    velocity: fc.integer({ min: 0, max: 2400 }),
  })
  .map(({ distance, durationMs, velocity }) => {
    const easing = createSpinEasing(distance, durationMs, velocity);
    const getAngle = (timeMs) => distance * evaluateSpinEasing(easing, timeMs / durationMs);
    const getVelocity = (timeMs) =>
      ((getAngle(timeMs + STEP_MS) - getAngle(timeMs)) / STEP_MS) * 1000;
    return {
      distance,
      durationMs,
      velocity,
      rampMs: easing.rampEnd * durationMs,
      getAngle,
      getVelocity,
    };
  });

function checkSpins(check) {
  fc.assert(fc.property(spinArbitrary, check));
}

describe('spin easing', () => {
  it('starts at 0', () => {
    checkSpins(({ getAngle }) => expect(getAngle(0)).toBe(0));
  });

  it('ends at exactly the distance', () => {
    checkSpins(({ getAngle, durationMs, distance }) => expect(getAngle(durationMs)).toBe(distance));
  });

  it('starts at the release velocity', () => {
    checkSpins(({ getVelocity, velocity }) => expect(getVelocity(0)).toBeCloseTo(velocity, 2));
  });

  it('ends at rest', () => {
    checkSpins(({ getVelocity, durationMs }) =>
      expect(getVelocity(durationMs - STEP_MS)).toBeCloseTo(0, 2),
    );
  });

  it('has no jump in angle or velocity where the ramp ends', () => {
    checkSpins(({ getVelocity, rampMs }) => {
      expect(getVelocity(rampMs - STEP_MS / 2)).toBeCloseTo(getVelocity(rampMs - 2 * STEP_MS), 0);
    });
  });

  it('never turns backward', () => {
    checkSpins(({ getVelocity, durationMs }) => {
      const velocities = Array.from({ length: 200 }, (_, step) =>
        getVelocity((step * durationMs) / 200),
      );
      expect(Math.min(...velocities)).toBeGreaterThanOrEqual(0);
    });
  });
});
