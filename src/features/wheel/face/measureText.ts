import type { LabelFont } from '../types';
import glyphWidths from './glyphWidths.json';

const FIRST_TABLE_CODE_POINT = 0x20;

/** Upper estimates for characters that a system font draws. The first matching range applies. */
const WIDTH_RANGES: readonly (readonly [first: number, last: number, widthEm: number])[] = [
  [0x0300, 0x036f, 0], // Combining accents
  [0x0080, 0x052f, 0.68], // Extended Latin, Greek, Cyrillic
  [0x064b, 0x065f, 0], // Arabic vowel marks
  [0x0590, 0x06ff, 0.6], // Hebrew, Arabic
  [0x0900, 0x0eff, 0.7], // Indic scripts, Thai, Lao
  [0x200b, 0x200f, 0], // Zero-width characters
  [0x2018, 0x201f, 0.4], // Quotation marks
  [0x2190, 0x2bff, 1.35], // Symbols and dingbats, which can be emoji
  [0xfe00, 0xfe0f, 0], // Variation selectors
  [0x1f1e6, 0x1f1ff, 0.68], // Regional indicators: two make one flag
  [0x1f3fb, 0x1f3ff, 0], // Skin tone modifiers
  [0x1f000, 0x1faff, 1.35], // Emoji
  [0xe0000, 0xe007f, 0], // Tags of subdivision flags
];
const DEFAULT_WIDTH_EM = 1.02;

/** A zero-width joiner and the emoji that it merges into the previous glyph. */
const JOINED_EMOJI = /\u200D[\u2190-\u2BFF\u{1F000}-\u{1FAFF}]/gu;
const NON_LATIN_CHARACTER = /[^\u0020-\u036F]/;

function getCharacterWidth(character: string, font: LabelFont): number {
  const codePoint = character.codePointAt(0) ?? 0;
  const tableWidth = glyphWidths[font][codePoint - FIRST_TABLE_CODE_POINT];
  if (tableWidth !== undefined) return tableWidth / 100;
  const range = WIDTH_RANGES.find(([first, last]) => codePoint >= first && codePoint <= last);
  return range?.[2] ?? DEFAULT_WIDTH_EM;
}

/** Returns the width of one line in ems, without a layout pass. */
export function measureTextWidth(text: string, font: LabelFont): number {
  // Decomposition turns an accented letter into its ASCII base. Hangul would triple in length.
  const baseText = text
    .replace(JOINED_EMOJI, '')
    .replace(/[\u00C0-\u024F\u1E00-\u1EFF]/g, (letter) => letter.normalize('NFD'));
  return Array.from(baseText).reduce(
    (sum, character) => sum + getCharacterWidth(character, font),
    0,
  );
}

/** Returns the height that one line needs, in ems. Other scripts and emoji are taller than Latin. */
export function measureLineHeight(text: string): number {
  return NON_LATIN_CHARACTER.test(text) ? 1.3 : 1.08;
}
