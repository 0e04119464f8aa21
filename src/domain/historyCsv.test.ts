import fc from 'fast-check';
import { parse } from 'papaparse';

import { createDraw } from '../../test/factories';
import { createCsvFile, CSV_HEADER, formatCsvLines } from './historyCsv';

function exportAndParse(overrides) {
  const text = CSV_HEADER + formatCsvLines([createDraw(overrides)]);
  return parse(text, { header: true, delimiter: ',', newline: '\r\n' }).data[0];
}

describe('formatCsvLines', () => {
  it('writes the fields under their headers', () => {
    expect(exportAndParse({ mode: 'weighted', probability: 0.25 })).toEqual({
      time: expect.any(String),
      winner: 'Ana',
      wheel: 'Test wheel',
      mode: 'weighted',
      probability: '0.25',
      returned: '',
    });
  });

  it('writes an ISO 8601 time of the same instant', () => {
    const { time } = exportAndParse({ at: '2027-01-04T09:00:07.000Z' });

    expect(time).toMatch(/^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d(Z|[+-]\d\d:\d\d)$/);
    expect(new Date(time).toISOString()).toBe('2027-01-04T09:00:07.000Z');
  });

  it('writes when a win was put back', () => {
    const { returned } = exportAndParse({ returnedAt: '2027-01-04T09:01:00.000Z' });

    expect(new Date(returned).toISOString()).toBe('2027-01-04T09:01:00.000Z');
  });

  it('writes the smallest possible probability exactly and without an exponent', () => {
    // Weight 0.1 beside 99 options of weight 1000.
    const { probability } = exportAndParse({ probability: 1 / 990_001 });

    expect(probability).toMatch(/^0\.00000101\d+$/);
    expect(Number(probability)).toBe(1 / 990_001);
  });

  it.each([
    ['Smith, Jo', '"Smith, Jo"'],
    ['12" pizza', '"12"" pizza"'],
    ['First\nSecond', '"First\nSecond"'],
    ['Tea;=1+1', '"Tea;=1+1"'],
    ['Tea\t=1+1', '"Tea\t=1+1"'],
  ])('quotes the name %j', (optionName, expectedCell) => {
    expect(formatCsvLines([createDraw({ optionName })])).toContain(`,${expectedCell},`);
  });

  it.each(['=1+1', '+1', '-1', '@SUM(A1)', '=1+1\n2', ' =1+1', '\t=1+1', '＝1+1'])(
    'marks the name %j as text',
    (name) => {
      expect(exportAndParse({ optionName: name, wheelName: name })).toMatchObject({
        winner: `'${name}`,
        wheel: `'${name}`,
      });
    },
  );

  it('keeps any other name, in any script, unchanged', () => {
    fc.assert(
      fc.property(
        fc.constantFrom('A', '李', 'ل', '🎉', '"', ','),
        fc.oneof(fc.string(), fc.string({ unit: 'binary' })),
        (first, rest) => {
          expect(exportAndParse({ optionName: first + rest }).winner).toBe(first + rest);
        },
      ),
    );
  });

  it('gives the same text in batches as at once', () => {
    const draws = [createDraw({ optionName: 'Ana' }), createDraw({ optionName: 'Ben' })];

    const batches = [[draws[0]], [], [draws[1]]].map(formatCsvLines);

    expect(batches.join('')).toBe(formatCsvLines(draws));
  });
});

describe('createCsvFile', () => {
  const date = new Date(2027, 0, 4, 23, 30);

  it('is named after the local date', () => {
    expect(createCsvFile('', date).name).toBe('spinlight-history-2027-01-04.csv');
  });

  it('starts with the UTF-8 byte order mark', () => {
    expect([...Buffer.from(createCsvFile('A', date).content)]).toEqual([0xef, 0xbb, 0xbf, 0x41]);
  });
});
