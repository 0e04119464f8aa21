import { create as createQrCode } from 'qrcode';

import fixtures from '../../test/fixtures/shareVersion1.json';
import {
  createChineseWheel,
  createLargestWheel,
  getInlineCode,
  getQrTexts,
} from '../../test/sharedWheels';
import {
  createPartCollector,
  createQrTexts,
  formatMissingParts,
  joinChunks,
  parseQrPart,
} from './qrParts';
import { decodeInlineCode } from './shareCodec';

function collectTexts(texts) {
  return joinChunks(texts.map(parseQrPart).map(createPartCollector()).at(-1));
}

describe('createQrTexts', () => {
  it('keeps a code of 647 characters in one import link', () => {
    expect(createQrTexts('a'.repeat(647))).toEqual([`spinlight://import/${'a'.repeat(647)}`]);
  });

  it('splits a code of 648 characters into equal numbered parts', () => {
    expect(createQrTexts('a'.repeat(324) + 'b'.repeat(324))).toEqual([
      `spinlight://part/bbbbbbbb/1/2/${'a'.repeat(324)}`,
      `spinlight://part/bbbbbbbb/2/2/${'b'.repeat(324)}`,
    ]);
  });

  it.each([
    ['the longest single code', createQrTexts('a'.repeat(647))],
    ['the longest parts', createQrTexts('a'.repeat(634 * 12))],
    ['the largest wheel', getQrTexts(createLargestWheel())],
  ])('fits %s in version 20 at level M', (_description, texts) => {
    const versions = texts.map((text) => createQrCode(text, { errorCorrectionLevel: 'M' }).version);

    expect(Math.max(...versions)).toBe(20);
  });
});

describe('parseQrPart', () => {
  it.each(['0/2', '3/2', '1/100'])('refuses the position %s', (position) => {
    expect(parseQrPart(`spinlight://part/abcdefgh/${position}/chunk`)).toBeNull();
  });
});

describe('createPartCollector', () => {
  const wheel = createChineseWheel({ optionCount: 12 });
  const texts = getQrTexts(wheel);

  it('joins parts in any order, with repeats', () => {
    expect(collectTexts([texts[1], texts[1], ...texts.toReversed()])).toBe(getInlineCode(wheel));
  });

  it('gives no code while a part is missing', () => {
    expect(collectTexts(texts.slice(1))).toBeNull();
  });

  it('keeps the parts of another wheel apart', () => {
    const otherTexts = getQrTexts(createChineseWheel({ optionCount: 12, seed: 2 }));

    expect(collectTexts([...texts.slice(1), otherTexts[1], texts[0]])).toBe(getInlineCode(wheel));
  });

  it('reads the stored version 1 parts', () => {
    const { qrTexts, payload } = fixtures.multiPart;

    expect(decodeInlineCode(collectTexts(qrTexts)).payload).toEqual(payload);
  });
});

describe('formatMissingParts', () => {
  it.each([
    [['a', null], '2'],
    [[null, null, null, 'd'], '1–3'],
    [[null, 'b', null, null, 'e', null], '1, 3–4, 6'],
  ])('describes %j as "%s"', (chunks, expectedText) => {
    expect(formatMissingParts(chunks)).toBe(expectedText);
  });
});
