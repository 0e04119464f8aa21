import { createOption, createWheel } from '../../test/factories';
import { countPool, isEligible } from './eligibility';

describe('isEligible', () => {
  it('includes an option whose winCount is below maxWins', () => {
    expect(isEligible(createOption({ maxWins: 2, winCount: 1 }))).toBe(true);
  });

  it('includes an uncapped option after any number of wins', () => {
    expect(isEligible(createOption({ winCount: 5000 }))).toBe(true);
  });

  it('excludes an option whose winCount equals maxWins', () => {
    expect(isEligible(createOption({ maxWins: 1, winCount: 1 }))).toBe(false);
  });

  it('excludes an option whose maxWins was lowered below its winCount', () => {
    expect(isEligible(createOption({ maxWins: 1, winCount: 3 }))).toBe(false);
  });

  it('excludes a disabled option', () => {
    expect(isEligible(createOption({ enabled: false }))).toBe(false);
  });

  it('excludes a removed option', () => {
    expect(isEligible(createOption({ removed: true }))).toBe(false);
  });
});

describe('countPool', () => {
  it('counts eligible, enabled and disabled options and their wins', () => {
    const { options } = createWheel({
      options: [{ winCount: 2 }, { removed: true, winCount: 1 }, { enabled: false }],
    });

    expect(countPool(options)).toEqual({
      eligibleCount: 1,
      enabledCount: 2,
      disabledCount: 1,
      winCount: 3,
    });
  });
});
