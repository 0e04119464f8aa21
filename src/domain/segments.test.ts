import fc from 'fast-check';

import { spinnableWheelArbitrary } from '../../test/arbitraries';
import { createWheel } from '../../test/factories';
import { computeSegments } from './segments';

function computeArcs(wheel) {
  return computeSegments(wheel).map(({ startAngle, endAngle }) => endAngle - startAngle);
}

function createWeightedWheel(options, overrides = {}) {
  return createWheel({ oddsMode: 'weighted', options, ...overrides });
}

describe('computeSegments', () => {
  it('makes arcs proportional to the weights', () => {
    expect(computeArcs(createWeightedWheel([{}, {}, { weight: 2 }]))).toEqual([90, 90, 180]);
  });

  it('raises a small arc to 1° and shrinks the others in proportion', () => {
    const arcs = computeArcs(
      createWeightedWheel([{ weight: 0.1 }, { weight: 250 }, { weight: 750 }]),
    );

    expect(arcs).toEqual([1, expect.closeTo(89.75), expect.closeTo(269.25)]);
  });

  it('draws a capped option as an ineligible 1° sliver', () => {
    const [segment] = computeSegments(createWheel({ options: [{ maxWins: 1, winCount: 1 }, {}] }));

    expect(segment).toMatchObject({ startAngle: 0, endAngle: 1, eligible: false });
  });

  it('draws equal segments under hidden odds, capped ones included', () => {
    const options = [{ weight: 1000 }, { weight: 0.1 }, { maxWins: 1, winCount: 1 }];

    expect(computeArcs(createWeightedWheel(options, { hiddenOdds: true }))).toEqual([
      120, 120, 120,
    ]);
  });

  it('draws the only remaining option as a full disc', () => {
    const wheel = createWheel({ options: [{ removed: true }, 'Ben', { enabled: false }] });

    expect(computeSegments(wheel)).toMatchObject([{ name: 'Ben', startAngle: 0, endAngle: 360 }]);
  });

  it('draws every enabled option equal and ineligible when the pool is empty', () => {
    const wheel = createWeightedWheel([
      { removed: true, weight: 9 },
      { maxWins: 1, winCount: 1 },
      { enabled: false },
    ]);

    expect(computeSegments(wheel)).toMatchObject([
      { endAngle: 180, eligible: false },
      { endAngle: 360, eligible: false },
    ]);
  });

  it('has arcs that sum to 360°', () => {
    fc.assert(
      fc.property(spinnableWheelArbitrary, (wheel) => {
        expect(computeArcs(wheel).reduce((sum, arc) => sum + arc)).toBeCloseTo(360, 9);
      }),
    );
  });

  it('has no arc under 1°', () => {
    fc.assert(
      fc.property(spinnableWheelArbitrary, (wheel) => {
        expect(Math.min(...computeArcs(wheel))).toBeGreaterThan(1 - 1e-9);
      }),
    );
  });
});
