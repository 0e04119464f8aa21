import { createNames } from '../../test/factories';
import { assignColumnRole, buildPastedEntries, parsePastedList } from './pastedList';

function buildEntries(text, { roles = {}, excludedRowIndexes = [] } = {}) {
  const choices = { roles, excludedRowIndexes: new Set(excludedRowIndexes) };
  return buildPastedEntries(parsePastedList(text), choices);
}

function readFields(text, choices) {
  return buildEntries(text, choices).map(({ fields }) => fields);
}

function readErrors(text, choices) {
  return buildEntries(text, choices)
    .filter(({ error }) => error)
    .map(({ lineNumber, error }) => [lineNumber, error]);
}

describe('buildPastedEntries', () => {
  it('joins text columns into the name', () => {
    expect(readFields('Ana\tLee\nBen\tKim')).toEqual([{ name: 'Ana Lee' }, { name: 'Ben Kim' }]);
  });

  it.each([
    ['numbers', '7\tAna\n8\tBen'],
    ['percentages', 'Ana\t85%\nBen\t9,5 %'],
    ['exponents', 'Ana\t2.5E+00\nBen\t1E+03'],
    ['dates', 'Ana\t2016-04-03\nBen\t03/05/2016'],
    ['prices', 'Ana\t$1,200.50\nBen\t3 €'],
    ['mail addresses', 'Ana\ta@example.org\nBen\tb@example.org'],
  ])('ignores a column of %s by default', (_kind, text) => {
    expect(readFields(text)).toEqual([{ name: 'Ana' }, { name: 'Ben' }]);
  });

  it('takes the first column as the name when all are numeric', () => {
    expect(readFields('1984\t2\n2001\t3')).toEqual([{ name: '1984' }, { name: '2001' }]);
  });

  it('keeps a numeric name in a column of text', () => {
    expect(readFields('1984\t2\nDune\t3')).toEqual([{ name: '1984' }, { name: 'Dune' }]);
  });

  it('reads the chosen Weight and Max wins columns', () => {
    expect(
      readFields('Mug\t2,5\t10\nPen\t30%\t', { roles: { 1: 'weight', 2: 'maxWins' } }),
    ).toEqual([
      { name: 'Mug', weight: '2,5', maxWins: '10' },
      { name: 'Pen', weight: '30', maxWins: '' },
    ]);
  });

  it('marks a header and still includes it', () => {
    const [header] = buildEntries('Prize\tStock\nMug\t2');

    expect(header).toMatchObject({ isLikelyHeader: true, isIncluded: true });
  });

  it.each(['Name\nAna', 'First name\tLast name\nAna\tLee'])('marks the heading of %j', (text) => {
    expect(buildEntries(text).map(({ isLikelyHeader }) => isLikelyHeader)).toEqual([true, false]);
  });

  it('marks a title above the header', () => {
    const entries = buildEntries('Expo stock\nPrize\tStock\nMug\t2');

    expect(entries.map(({ isLikelyHeader }) => isLikelyHeader)).toEqual([true, true, false]);
  });

  it('reports a long name by its line', () => {
    expect(readErrors(`Ana\n\n${'x'.repeat(41)}`)).toEqual([[3, 'Up to 40 characters']]);
  });

  it('reports an ambiguous weight by its line', () => {
    expect(readErrors('Mug\t2\nPen\t1,000', { roles: { 1: 'weight' } })).toEqual([
      [2, '“1,000” is unclear. Write 1000 or 1'],
    ]);
  });

  it('reports each line past the option limit', () => {
    expect(readErrors(createNames(102).join('\n'))).toEqual([
      [101, 'Past the limit of 100 options'],
      [102, 'Past the limit of 100 options'],
    ]);
  });

  it('does not count an excluded line toward the limit', () => {
    expect(readErrors(createNames(101).join('\n'), { excludedRowIndexes: [0] })).toEqual([]);
  });
});

describe('parsePastedList', () => {
  it.each([
    ['Ana\n'.repeat(1e6), "That's too much text. A wheel holds up to 100 options."],
    ['Ana\n'.repeat(201), 'This list has 201 lines. A wheel holds up to 100 options.'],
    [`Ana\n${'x'.repeat(5001)}`, 'Line 2 is too long for a list.'],
    [`${'a\t'.repeat(13)}\nb`, 'This list has 13 columns. Copy up to 12.'],
  ])('refuses oversized text %#', (text, error) => {
    expect(parsePastedList(text)).toEqual({ rows: [], columns: [], error });
  });
});

describe('assignColumnRole', () => {
  it('takes Weight away from the column that had it', () => {
    const choices = { roles: { 1: 'weight', 2: 'maxWins' }, excludedRowIndexes: new Set() };

    expect(assignColumnRole(choices, 3, 'weight').roles).toEqual({ 2: 'maxWins', 3: 'weight' });
  });
});
