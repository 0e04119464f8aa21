import { createNames, createOption, createWheel } from '../../test/factories';
import { optionContentSchema, wheelContentSchema } from './wheelContent';

function getOptionError(overrides) {
  return optionContentSchema.safeParse(createOption(overrides)).error?.issues[0].message;
}

function getWheelError(overrides) {
  return wheelContentSchema.safeParse(createWheel(overrides)).error?.issues[0].message;
}

describe('optionContentSchema', () => {
  it('trims the name', () => {
    expect(optionContentSchema.parse(createOption({ name: ' Ana\u00A0' })).name).toBe('Ana');
  });

  it('counts the name in code points', () => {
    expect(getOptionError({ name: '🎁'.repeat(40) })).toBeUndefined();
  });

  it('accepts every weight with one decimal place', () => {
    const weights = Array.from({ length: 10_000 }, (_, index) =>
      Number(((index + 1) / 10).toFixed(1)),
    );

    expect(weights.filter((weight) => getOptionError({ weight }))).toEqual([]);
  });

  it.each([
    [{ name: ' \u200B ' }, 'Enter a name'],
    [{ name: 'x'.repeat(41) }, 'Up to 40 characters'],
    [{ weight: 0 }, 'Use a weight from 0.1 to 1000'],
    [{ weight: 1000.1 }, 'Use a weight from 0.1 to 1000'],
    [{ weight: 1.25 }, 'Use at most 1 decimal place'],
    [{ maxWins: 1000 }, 'Use a whole number from 1 to 999'],
    [{ color: 'red' }, 'Use a color like #F0CB72'],
  ])('refuses %j', (overrides, expectedMessage) => {
    expect(getOptionError(overrides)).toBe(expectedMessage);
  });
});

describe('wheelContentSchema', () => {
  it('refuses 1 option', () => {
    expect(getWheelError({ options: ['Ana'] })).toBe('Add at least 2 options');
  });

  it('refuses 101 options', () => {
    expect(getWheelError({ options: createNames(101) })).toBe('Up to 100 options');
  });

  it('refuses a wheel with no enabled option', () => {
    expect(getWheelError({ options: [{ enabled: false }, { enabled: false }] })).toBe(
      'Turn on at least one option',
    );
  });
});
