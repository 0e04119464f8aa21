import * as fc from 'fast-check';

import fixtures from '../../test/fixtures/shareVersion1.json';
import { parseSharedText } from './sharedText';

const { inlineCode: code, payload } = fixtures.single;
const OPTIONS = { shareOrigin: 'https://spinlight.example', acceptsBareShortCode: true };

const parseText = (text, options = {}) => parseSharedText(text, { ...OPTIONS, ...options });
const wrapCode = (separator, lineLength = 60) =>
  code.match(new RegExp(`.{1,${lineLength}}`, 'g')).join(separator);

describe('parseSharedText', () => {
  it.each([
    ['alone', code],
    ['in an import link', `spinlight://import/${code}`],
    ['in a chat message', `[10:02] Ana: here is the New wheel ${code} have fun`],
    ['before trailing punctuation', `("${code}").`],
    ['in italics', `_${code}_`],
    ['with base64 padding', `${code}==`],
    ['wrapped over lines', wrapCode('\r\n')],
    ['in a quoted mail', `> ${wrapCode('\n> ')}`],
    ['with spaces', wrapCode(' ', 4)],
    ['with zero-width breaks', wrapCode('\u200B')],
    ['with soft hyphens', wrapCode('\u00AD')],
    ['inside Chinese text', `转盘${code}。谢谢`],
    ['after a word that starts like a code', `eFax failed so here it is ${code}`],
    ['beside an unrelated link', `https://example.com/w/news ${code}`],
  ])('finds an inline code %s', (_description, text) => {
    expect(parseText(text)).toEqual({ kind: 'payload', payload });
  });

  it.each([
    'K7QM2XRD',
    'k7qm2xrd',
    ' K7QM 2XRD\n',
    'k7qm-2xrd',
    'K7QM – 2XRD',
    'K7 QM 2X RD',
    '"K7QM2XRD".',
    'Ｋ７ＱＭ２ＸＲＤ',
    'Use code K7QM 2XRD this week!',
    'play with k7qm 2xrd when home',
    'Birthday wheel: k7qm-2xrd, from https://example.com/AB2CDEFG',
    'https://spinlight.example/w/K7QM2XRD',
    'HTTPS://SPINLIGHT.EXAMPLE/w/k7qm2xrd/',
    'Join in (https://spinlight.example/w/K7QM2XRD?from=chat).',
    'https://spinlight.exa\nmple/w/K7QM\n2XRD thanks',
    'see spinlight.example/w/K7QM2XRD',
    'our wheel (spinlight.example/w/K7QM2XRD)',
    'Link:spinlight.example/w/K7QM2XRD',
    '转盘spinlight.example/w/K7QM2XRD。',
    'https://spinlight.example/w/k7qm-2xrd',
    'https://spinlight.example/w/K7QM%202XRD',
    'eNewsletter prize draw for all of our subscribers https://spinlight.example/w/K7QM2XRD',
    'spinlight://w/K7QM2XRD',
  ])('finds the short code in %j', (text) => {
    expect(parseText(text)).toEqual({ kind: 'shortCode', code: 'K7QM2XRD' });
  });

  it('reads 0, 1 and 8 as O, I and B', () => {
    expect(parseText('018a 018z').code).toBe('OIBAOIBZ');
  });

  it('finds a short code of lower-case letters after the word "code"', () => {
    expect(parseText('the code is wxyz qrst, have fun').code).toBe('WXYZQRST');
  });

  it('reads a part', () => {
    expect(parseText('spinlight://part/abcd-_12/2/3/eNq-_x')).toEqual({
      kind: 'part',
      part: { codeId: 'abcd-_12', index: 1, count: 3, chunk: 'eNq-_x' },
    });
  });

  it.each([
    ['noCode', ''],
    ['noCode', 'Happy birthday from your team'],
    ['noCode', 'K7QM2XR'],
    ['noCode', 'K7QM2XR9'],
    ['ambiguousCode', 'K7QM2XRD or A2BC3DEF'],
    ['truncated', 'https://spinlight.example/w/K7QM'],
    ['damaged', 'spinlight://import/nonsense'],
    ['damaged', 'spinlight://part/nonsense'],
    ['foreignLink', 'https://other.example/w/K7QM2XRD'],
    ['foreignLink', 'https://notspinlight.example/w/K7QM2XRD'],
    ['foreignLink', 'https://spinlight.example.other.example/w/K7QM2XRD'],
    ['foreignLink', 'not-spinlight.example/w/K7QM2XRD'],
    ['foreignLink', 'https://spinlight.example:8443/w/K7QM2XRD'],
  ])('reports %s for %j', (reason, text) => {
    expect(parseText(text).problem).toEqual({ reason });
  });

  it('reports a code that a chat app cut off', () => {
    expect(parseText(`${code.slice(0, 200)}… Read more`).problem).toEqual({ reason: 'truncated' });
  });

  it('accepts a text of 64 KB', () => {
    expect(parseText(code.padEnd(64 * 1024)).kind).toBe('payload');
  });

  it('refuses a longer text', () => {
    expect(parseText(code.padEnd(64 * 1024 + 1)).problem).toEqual({ reason: 'tooLarge' });
  });

  it('ignores a bare short code where none is accepted', () => {
    expect(parseText('K7QM2XRD', { acceptsBareShortCode: false }).problem.reason).toBe('noCode');
  });

  it('returns a result for any mix of fragments', () => {
    const fragment = fc.oneof(
      fc.string({ unit: 'binary' }),
      fc.constantFrom('eN', '/w/', 'spinlight://', 'part/', 'import/', 'https://', 'code ', '\n'),
      fc.nat(code.length).map((length) => code.slice(0, length)),
    );
    fc.assert(
      fc.property(fc.array(fragment), (fragments) => {
        expect(parseText(fragments.join('')).kind).toMatch(/^(payload|part|shortCode|problem)$/);
      }),
      { numRuns: 1000 },
    );
  });
});
