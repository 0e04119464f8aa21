// A label reads along the middle of its segment, from the hub outward.
// Lengths are in wheel units.

import { toRadians } from '../../../components/backdrop/paths';
import type { LabelFont, RingRadii } from '../types';
import { measureLineHeight, measureTextWidth } from './measureText';

/** A second line must enlarge the font by this factor. */
const MIN_WRAP_GAIN = 1.15;
/** Room for a couple of characters and the ellipsis. */
const MIN_TRUNCATED_WIDTH_EM = 2.4;

/** After a space or hyphen, or between two Chinese or Japanese characters. */
const BREAK_OPPORTUNITY = /[ -](?=\S)|[\u3041-\u3096\u30A1-\u9FFF](?=[\u4E00-\u9FFF])/g;

export interface TextConstraints extends RingRadii {
  name: string;
  arc: number;
  font: LabelFont;
  minFontSize: number;
}

interface LabelLine {
  text: string;
  /** The visible width. The platform ends a truncated line with an ellipsis at this width. */
  width: number;
  isTruncated: boolean;
  centerRadius: number;
  /** Distance from the middle of the segment, positive toward its end angle. */
  offset: number;
}

export interface TextLayout {
  fontSize: number;
  lines: LabelLine[];
}

/** Returns the radius, per unit of height, from which a centered box is inside the segment. */
export function getClearanceRatio(arc: number): number {
  return arc >= 180 ? 0 : 0.5 / Math.tan(toRadians(arc / 2));
}

/** Wide segments take larger text: 8.5 units up to 45°, rising to 21 at 180°. */
function getMaxFontSize(arc: number): number {
  return 8.5 + (12.5 * Math.min(Math.max(arc - 45, 0), 135)) / 135;
}

/** Splits at the opportunity that gives the narrowest two lines. Returns null without one. */
function wrapText(text: string, font: LabelFont): string[] | null {
  const candidates = Array.from(text.matchAll(BREAK_OPPORTUNITY), ({ index }) => [
    text.slice(0, index + 1).trimEnd(),
    text.slice(index + 1),
  ]);
  return (
    candidates.sort((a, b) => measureBlockWidth(a, font) - measureBlockWidth(b, font))[0] ?? null
  );
}

function measureBlockWidth(lines: readonly string[], font: LabelFont): number {
  return Math.max(...lines.map((line) => measureTextWidth(line, font)));
}

/** Returns the radius, per unit of font size, from which `lines` are inside the segment. */
export function getBlockClearance(lines: readonly string[], arc: number): number {
  return lines.length * measureLineHeight(lines.join('')) * getClearanceRatio(arc);
}

function computeLargestFontSize(lines: readonly string[], input: TextConstraints): number {
  const { arc, font, innerRadius, outerRadius } = input;
  const widthEm = measureBlockWidth(lines, font);
  return Math.min(
    getMaxFontSize(arc),
    (outerRadius - innerRadius) / widthEm,
    outerRadius / (widthEm + getBlockClearance(lines, arc)),
  );
}

function layOutLines(lines: readonly string[], input: TextConstraints): TextLayout | null {
  const { arc, font, innerRadius, outerRadius, minFontSize } = input;
  const largestFontSize = computeLargestFontSize(lines, input);
  const fontSize = Math.max(largestFontSize, minFontSize);
  const maxWidth = outerRadius - Math.max(innerRadius, fontSize * getBlockClearance(lines, arc));
  const isTooLong = largestFontSize < minFontSize;
  if (isTooLong && maxWidth < fontSize * MIN_TRUNCATED_WIDTH_EM) return null;

  const lineHeight = fontSize * measureLineHeight(lines.join(''));
  return {
    fontSize,
    lines: lines.map((text, index) => {
      const fullWidth = fontSize * measureTextWidth(text, font);
      const width = Math.min(fullWidth, maxWidth);
      return {
        text,
        width,
        isTruncated: isTooLong && fullWidth > maxWidth,
        centerRadius: outerRadius - width / 2,
        offset: (index - (lines.length - 1) / 2) * lineHeight,
      };
    }),
  };
}

/** Returns the visible length of a layout in ems, to compare two truncated layouts. */
function getVisibleWidth(layout: TextLayout | null): number {
  return layout?.lines.reduce((sum, line) => sum + line.width / layout.fontSize, 0) ?? 0;
}

/** Fits a name that ends at `outerRadius`. Returns null if it is blank or has no room. */
export function fitText(input: TextConstraints): TextLayout | null {
  const text = input.name.trim().replace(/\s+/g, ' ');
  if (measureTextWidth(text, input.font) === 0) return null;
  const singleLine = layOutLines([text], input);
  const wrappedLines = wrapText(text, input.font);
  if (!wrappedLines) return singleLine;

  const twoLines = layOutLines(wrappedLines, input);
  const singleLineSize = computeLargestFontSize([text], input);
  const isWrappingBetter =
    singleLineSize < input.minFontSize
      ? getVisibleWidth(twoLines) > getVisibleWidth(singleLine)
      : computeLargestFontSize(wrappedLines, input) >= singleLineSize * MIN_WRAP_GAIN;
  return isWrappingBetter ? twoLines : singleLine;
}
