import { parsePastedRows } from './pastedRows';

function parseLines(text) {
  return parsePastedRows(text).map(({ cells }) => cells.filter(Boolean).join(' | '));
}

describe('parsePastedRows', () => {
  it('skips blank lines, trims spaces and keeps a comma inside a line', () => {
    expect(parseLines('Ana\n\n  Ben \nDoe, Jane')).toEqual(['Ana', 'Ben', 'Doe, Jane']);
  });

  it.each([
    ['CRLF', 'Ana\r\nBen\r\nCy Lee\r\n'],
    ['CR', 'Ana\rBen\rCy Lee'],
    ['Unicode line separators', 'Ana\u2028Ben\u2029Cy Lee'],
    ['a byte order mark and zero-width spaces', '\uFEFFAna\n\u200BBen\n\u200B\nCy Lee'],
    ['non-breaking spaces', '\u00A0Ana\nBen\u202F\nCy\u00A0 Lee'],
    ['trailing tabs', 'Ana\t\t\nBen\t\nCy Lee\t'],
    ['trailing commas', 'Ana,\nBen;\nCy Lee,,'],
    ['quoted cells', '"Ana"\n"Ben"\n"Cy Lee"'],
    ['quoted cells with trailing commas', '"Ana",\n"Ben",\n"Cy Lee"'],
    ['a quoted cell of two lines', 'Ana\nBen\n"Cy\nLee"'],
    ['a code fence', '```text\nAna\nBen\nCy Lee\n```'],
    ['bullets', '• Ana\n- Ben\n* Cy Lee'],
    ['bullets without a space', '-Ana\n-Ben\n-Cy Lee'],
    ['nested bullets', '• Ana\n\t◦ Ben\n    - Cy Lee'],
    ["Word's bullets", '\uF0B7\tAna\n\uF0B7\tBen\n\uF0B7\tCy Lee'],
    ["Word's nested bullets", 'o\tAna\no\tBen\no\tCy Lee'],
    ['empty bullets', '• Ana\n•\n- Ben\n- \n• Cy Lee\n• '],
    ['empty checkboxes', '- [ ] Ana\n- [x] Ben\n☐ Cy Lee\n- [ ] \n☐'],
    ['empty numbered items', '1. Ana\n2. Ben\n3. Cy Lee\n4.\n5. \n6.\n7.'],
    ['direction marks', '\u200EAna\u200F\n\u2068Ben\u2069\nCy Lee'],
    ["a note's attachment", '\uFFFC\nAna\nBen\nCy Lee'],
    ['numbering with attached dashes', '1- Ana\n2- Ben\n3- Cy Lee'],
    ['Chinese numbering', '1、Ana\n2．Ben\n3）Cy Lee'],
    ['a final conjunction', 'Ana, Ben, and Cy Lee'],
    ['checkboxes', '- [ ] Ana\n[x] Ben\n☑️ Cy Lee'],
    ['numbering', '1. Ana\n2) Ben\n(3)Cy Lee'],
    ['numbering with dashes', '1 - Ana\n2 - Ben\n3 - Cy Lee'],
    ['numbering before a tab', '1.\tAna\n2.\tBen\n3.\tCy Lee'],
    ['numbering from the middle of a list', '14. Ana\n15. Ben\n16. Cy Lee'],
    ['Arabic-Indic numbering', '١. Ana\n٢. Ben\n٣. Cy Lee'],
    ['lettering', 'a) Ana\nb) Ben\nc) Cy Lee'],
    ['commas on one line', 'Ana, Ben,Cy Lee,\n'],
    ['semicolons on one line', 'Ana; Ben; Cy Lee'],
    ['Chinese commas', 'Ana、Ben，Cy Lee'],
    ['one spreadsheet row', 'Ana\tBen\tCy Lee'],
    ['numbering on one line', '1. Ana, 2. Ben, 3. Cy Lee'],
    ['mail recipients', 'To: Ana <a@example.org>, "Ben" <b@example.org>; Cy Lee <c@example.org>'],
    ['wrapped recipients', 'Ana <a@example.org>, Ben <b@example.org>,\n Cy Lee <c@example.org>'],
  ])('reads a list with %s', (_format, text) => {
    expect(parseLines(text)).toEqual(['Ana', 'Ben', 'Cy Lee']);
  });

  it.each([
    [['1984', '3.5 mm cable', '-5% off', '10. Place', 'Doe, Jane']],
    [['1', '2', '3']],
    [['1.5 kg', '2.5 kg']],
    [['-5% off', '-10% off']],
    [['1. Place', '2. Place', '3. Place']],
    [['10:30 slot', '11:00 break']],
    [['1 - 2 players', '3 - 4 teams']],
    [['A. Lee', 'B. Kim']],
    [['Doe, Jane', 'Roe, Ben']],
    [['Paris, 1900', 'Rome, 1960']],
    [['$1,000', '$2,500']],
    [['"Ace" Ventura', '12" pizza']],
    [['"Ana', 'Ben']],
    [['*NSYNC', 'ABBA', '+1 guest', '-']],
    [['👨‍👩‍👧 Family', 'می‌خواهم', '<b>Bold</b>']],
  ])('keeps the names %j', (names) => {
    expect(parseLines(names.join('\n'))).toEqual(names);
  });

  it('removes numbering below a title', () => {
    expect(parseLines('Class 4B\n1. Ana\n2. Ben')).toEqual(['Class 4B', 'Ana', 'Ben']);
  });

  it.each([
    ['Doe, Jane; Roe, Ben'],
    ['"Doe, Jane", "Roe, Ben"'],
    ['"Doe, Jane" <j@example.org>, "Roe, Ben" <b@example.org>'],
    ['Doe, Jane <j@example.org>; Roe, Ben <b@example.org>'],
  ])('keeps the commas inside the names of %j', (text) => {
    expect(parseLines(text)).toEqual(['Doe, Jane', 'Roe, Ben']);
  });

  it('keeps digit groups in a line separated by commas', () => {
    expect(parseLines('$1,000, $500')).toEqual(['$1,000', '$500']);
  });

  it('uses the address of a recipient without a name', () => {
    expect(parseLines('<a@example.org>, Ben <b@example.org>')).toEqual(['a@example.org', 'Ben']);
  });

  it.each(['\t', ',', ';'])('splits columns at %j when one holds numbers', (delimiter) => {
    expect(parseLines(`Mug${delimiter}2\nPen${delimiter}3`)).toEqual(['Mug | 2', 'Pen | 3']);
  });

  it.each([',', ';'])('splits columns at %j when one holds mail addresses', (delimiter) => {
    const text = `Ana${delimiter}a@example.org\nBen${delimiter}b@example.org`;

    expect(parseLines(text)).toEqual(['Ana | a@example.org', 'Ben | b@example.org']);
  });

  it('keeps a conjunction inside the last name of a line', () => {
    expect(parseLines('Pizza, Fish and chips')).toEqual(['Pizza', 'Fish and chips']);
  });

  it('numbers rows by their line in the text', () => {
    const rows = parsePastedRows('\n"Ana\nLee"\n\nBen');

    expect(rows.map(({ lineNumber }) => lineNumber)).toEqual([2, 5]);
  });
});
