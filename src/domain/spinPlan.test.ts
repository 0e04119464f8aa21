import fc from 'fast-check';

import { spinnableWheelArbitrary } from '../../test/arbitraries';
import { createWheel } from '../../test/factories';
import { createScriptedRandom, createSeededRandom } from '../../test/random';
import { createSpinPlan } from './spinPlan';

const startArbitrary = fc.record({
  angle: fc.double({ min: -100_000, max: 100_000, noNaN: true }),
  velocity: fc.integer({ min: -2400, max: 2400 }),
});

function countFullTurns({ speed = 3, velocity = 0 }) {
  const plan = createSpinPlan(
    createWheel({ speed }),
    { angle: 77, velocity },
    'draw-1',
    createSeededRandom(1),
  );
  return Math.trunc((plan.targetAngle - plan.startAngle) / 360);
}

describe('createSpinPlan', () => {
  it("stops at least 10% inside the winner's arc from any start, in either direction", () => {
    const offsetArbitrary = fc.oneof(
      fc.constantFrom(0, 2 ** 32 - 1),
      fc.integer({ min: 0, max: 2 ** 32 - 1 }),
    );
    fc.assert(
      fc.property(
        spinnableWheelArbitrary,
        startArbitrary,
        fc.nat(),
        offsetArbitrary,
        (wheel, start, selection, offset) => {
          const { winner, targetAngle } = createSpinPlan(
            wheel,
            start,
            'draw-1',
            createScriptedRandom(selection, offset),
          );

          const pointerAngle = Math.ceil(targetAngle / 360) * 360 - targetAngle;
          const arcFraction =
            (pointerAngle - winner.startAngle) / (winner.endAngle - winner.startAngle);
          expect(Math.abs(arcFraction - 0.5)).toBeLessThan(0.4 + 1e-9);
        },
      ),
      { numRuns: 300 },
    );
  });

  it('selects the same winner however the wheel is started', () => {
    fc.assert(
      fc.property(
        spinnableWheelArbitrary,
        startArbitrary,
        startArbitrary,
        (wheel, firstStart, secondStart) => {
          const firstPlan = createSpinPlan(wheel, firstStart, 'draw-1', createSeededRandom(3));
          const secondPlan = createSpinPlan(wheel, secondStart, 'draw-1', createSeededRandom(3));

          expect(secondPlan.winner).toEqual(firstPlan.winner);
        },
      ),
    );
  });

  it('uses the weights under hidden odds', () => {
    const wheel = createWheel({
      oddsMode: 'weighted',
      hiddenOdds: true,
      options: [{ weight: 9 }, { weight: 1 }],
    });

    const plan = createSpinPlan(
      wheel,
      { angle: 0, velocity: 0 },
      'draw-1',
      createScriptedRandom(89),
    );

    expect(plan).toMatchObject({ winnerIndex: 0, probability: 0.9 });
  });

  it.each([
    [1, 4],
    [3, 6],
    [5, 8],
  ])('turns speed %i into %i full turns', (speed, expectedCount) => {
    expect(countFullTurns({ speed })).toBe(expectedCount);
  });

  it.each([
    [300, 6],
    [800, 7],
    [2400, 8],
  ])('turns a flick of %i°/s into %i full turns', (velocity, expectedCount) => {
    expect(countFullTurns({ velocity })).toBe(expectedCount);
  });

  it('turns counterclockwise after a counterclockwise flick', () => {
    expect(countFullTurns({ velocity: -300 })).toBe(-6);
  });
});
