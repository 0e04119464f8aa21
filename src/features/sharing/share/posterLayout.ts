/** Positions in the shared image, in pixels. */
export interface PosterLayout {
  width: number;
  height: number;
  /** The length that margins and type scale with: 1% of the width. */
  unit: number;
  margin: number;
  cardSize: number;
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
  const getGridSize = (cardCount: number): number => cardCount * (cardSize + gap) - gap;
  const margin = Math.round(getGridSize(columnCount) / 16);
  const width = getGridSize(columnCount) + 2 * margin;
  const unit = width / 100;
  const captionY = margin + getGridSize(rowCount);
  const cards = Array.from({ length: partCount }, (_, index) => ({
    x: margin + (index % columnCount) * (cardSize + gap),
    y: margin + Math.floor(index / columnCount) * (cardSize + gap),
  }));
  return {
    width,
    height: Math.round(captionY + 22 * unit),
    unit,
    margin,
    cardSize,
    cards,
    captionY,
  };
}

/** SVG cannot measure text. This is an upper estimate of the width of `text`, in em. */
export function estimateTextWidth(text: string): number {
  const widths = Array.from(text, (character) => (/[ -?a-ln-vx-z]/.test(character) ? 0.62 : 1.25));
  return widths.reduce((total, width) => total + width, 0);
}
