import type { Size } from '../../../components';
import { measureTextWidth } from '../../wheel';

export const LINE_HEIGHT_RATIO = 1.25;
/** The measured face is lighter than the extra-bold one that large names use. */
const WIDTH_MARGIN = 1.08;
const SHRINK_STEP = 0.95;
const MIN_FONT_SIZE = 10;
/** A longer word may break across lines, as text without spaces must. */
const MAX_UNBROKEN_WIDTH_EM = 12;
/** A line can break at white space and after a hyphen. */
const WORD = /[^\s-]*-|[^\s-]+/g;

/** Returns the number of lines that `text` wraps to, or Infinity if a short word would break. */
function countLines(text: string, lineWidthEm: number): number {
  const spaceWidth = measureTextWidth(' ', 'sans');
  let lineCount = 1;
  let usedWidth = 0;
  for (const word of text.match(WORD) ?? []) {
    const wordWidth = measureTextWidth(word, 'sans') * WIDTH_MARGIN;
    if (wordWidth > lineWidthEm && wordWidth <= MAX_UNBROKEN_WIDTH_EM) return Infinity;
    if (usedWidth > 0 && usedWidth + wordWidth > lineWidthEm) {
      lineCount += 1;
      usedWidth = 0;
    }
    usedWidth += wordWidth;
    // Each break inside a word can leave up to one glyph's width unused.
    for (; usedWidth > lineWidthEm; lineCount += 1) usedWidth -= Math.max(1, lineWidthEm - 1);
    usedWidth += spaceWidth;
  }
  return lineCount;
}

/** Returns the largest font size up to `maxFontSize` at which all of `text` fits in `box`. */
export function fitFontSize(text: string, box: Size, maxFontSize: number): number {
  for (let fontSize = maxFontSize; fontSize > MIN_FONT_SIZE; fontSize *= SHRINK_STEP) {
    if (countLines(text, box.width / fontSize) * fontSize * LINE_HEIGHT_RATIO <= box.height)
      return fontSize;
  }
  return MIN_FONT_SIZE;
}
