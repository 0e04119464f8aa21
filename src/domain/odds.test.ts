import { createWheel } from '../../test/factories';
import { computeProbabilities, formatPercentage } from './odds';

describe('computeProbabilities', () => {
  it('divides by the sum of the weights', () => {
    const { options } = createWheel({ options: [{ weight: 1 }, { weight: 1 }, { weight: 2 }] });

    expect(computeProbabilities(options, 'weighted')).toEqual([0.25, 0.25, 0.5]);
  });

  it("leaves a disabled option's weight out of the sum", () => {
    const { options } = createWheel({ options: [{}, {}, { weight: 2, enabled: false }] });

    expect(computeProbabilities(options, 'weighted')).toEqual([0.5, 0.5, 0]);
  });

  it('returns zeros for an empty pool', () => {
    const { options } = createWheel({ options: [{ removed: true }, { removed: true }] });

    expect(computeProbabilities(options, 'fair')).toEqual([0, 0]);
  });
});

describe('formatPercentage', () => {
  it.each([
    [0, '0.0%'],
    [0.000001, '<0.1%'],
    [0.0005, '0.1%'],
    [1 / 3, '33.3%'],
    [2 / 3, '66.7%'],
    [1, '100.0%'],
  ])('formats %p as %s', (probability, expectedText) => {
    expect(formatPercentage(probability)).toBe(expectedText);
  });
});
