import type { Range } from '../../../domain/limits';
import { computeSum } from '../../../domain/odds';
import { appendSuffix, countCodePoints } from '../../../domain/text';

/** The widest Latin letters, and everything from the symbol blocks up: emoji and East Asian text. */
const WIDE_CHARACTER = /[@MWmw\u{2190}-\u{10FFFF}]/u;

/** Positions in the shared image, in pixels. */
interface PosterLayout {
  width: number;
  height: number;
  /** The length that margins and type scale with: 1% of the width. */
  unit: number;
  margin: number;
  cardSize: number;
  /** The height of the strip below each card that holds its number. It is 0 for a single code. */
  labelHeight: number;
  cards: { x: number; y: number }[];
  /** The top of the caption, below the cards. */
  captionY: number;
}

/** The smallest card still gives a version 20 code 4 pixels a module. */
function getCardSize(columnCount: number): number {
  return Math.max(440, Math.round(1080 / Math.sqrt(columnCount)));
}

export function computePosterLayout(partCount: number): PosterLayout {
  const columnCount = Math.ceil(Math.sqrt(partCount));
  const rowCount = Math.ceil(partCount / columnCount);
  const cardSize = getCardSize(columnCount);
  const gap = Math.round(cardSize / 20);
  const labelHeight = partCount > 1 ? Math.round(cardSize / 10) : 0;
  const getGridSize = (cardCount: number): number => cardCount * (cardSize + gap) - gap;
  const margin = Math.round(getGridSize(columnCount) / 16);
  const width = getGridSize(columnCount) + 2 * margin;
  const unit = width / 100;
  const captionY = margin + getGridSize(rowCount) + rowCount * labelHeight;
  const cards = Array.from({ length: partCount }, (_, index) => {
    const rowIndex = Math.floor(index / columnCount);
    const rowLength = Math.min(columnCount, partCount - rowIndex * columnCount);
    return {
      x:
        Math.round((width - getGridSize(rowLength)) / 2) + (index % columnCount) * (cardSize + gap),
      y: margin + rowIndex * (cardSize + labelHeight + gap),
    };
  });
  return {
    width,
    height: Math.round(captionY + 22 * unit),
    unit,
    margin,
    cardSize,
    labelHeight,
    cards,
    captionY,
  };
}

/** SVG cannot measure text. This is a generous estimate of the width of `text`, in em. */
function estimateTextWidth(text: string): number {
  return computeSum(
    Array.from(text, (character) => (WIDE_CHARACTER.test(character) ? 1.25 : 0.65)),
  );
}

/** Shrinks `text` within `fontSizes` to fit one line of `maxWidth`, and then shortens it. */
export function fitCaption(
  text: string,
  maxWidth: number,
  fontSizes: Range,
): { text: string; fontSize: number } {
  const fontSize = Math.min(fontSizes.max, maxWidth / estimateTextWidth(text));
  if (fontSize >= fontSizes.min) return { text, fontSize };
  return fitCaption(appendSuffix(text, '…', countCodePoints(text) - 1), maxWidth, fontSizes);
}
