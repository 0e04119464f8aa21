import { maxWinsTextSchema, weightTextSchema } from './numberInput';

function getError(schema, text) {
  return schema.safeParse(text).error?.issues[0].message;
}

describe('weightTextSchema', () => {
  it.each([
    ['2.5', 2.5],
    ['2,5', 2.5],
    [' 2 , 5 ', 2.5],
    ['2,50', 2.5],
    [',5', 0.5],
    ['2.', 2],
    ['0,100', 0.1],
    ['1 000', 1000],
    ['1\u202F000', 1000],
    ["1'000", 1000],
    ['1,000.0', 1000],
    ['1.000,0', 1000],
    ['٢٫٥', 2.5],
    ['١٬٠٠٠', 1000],
    ['\u200F۱۲', 12],
    ['２．５', 2.5],
  ])('reads %j as %d', (text, expectedWeight) => {
    expect(weightTextSchema.parse(text)).toBe(expectedWeight);
  });

  it.each(['1,000', '1.000'])('refuses %j and names both readings', (text) => {
    expect(getError(weightTextSchema, text)).toBe(`“${text}” is unclear. Write 1000 or 1`);
  });

  it.each(['', '0', '1000.1', '-1', 'two', '2 5', '1e2', '0x10', '1,2,3', 'Infinity'])(
    'refuses %j with the range',
    (text) => {
      expect(getError(weightTextSchema, text)).toBe('Use a weight from 0.1 to 1000');
    },
  );

  it('refuses a second decimal place', () => {
    expect(getError(weightTextSchema, '2,55')).toBe('Use at most 1 decimal place');
  });
});

describe('maxWinsTextSchema', () => {
  it('reads blank text as no limit', () => {
    expect(maxWinsTextSchema.parse(' ')).toBeNull();
  });

  it('reads Arabic-Indic digits', () => {
    expect(maxWinsTextSchema.parse('٩٩٩')).toBe(999);
  });

  it.each([
    ['0', 'Use a whole number from 1 to 999'],
    ['1000', 'Use a whole number from 1 to 999'],
    ['2.5', 'Use a whole number'],
    ['1,000', '“1,000” is unclear. Write 1000 or 1'],
  ])('refuses %j', (text, expectedError) => {
    expect(getError(maxWinsTextSchema, text)).toBe(expectedError);
  });
});
