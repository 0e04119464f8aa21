import { colord } from 'colord';

import { FULL_TURN } from '../../../domain/angles';
import type { Segment } from '../../../domain/segments';
import { getLabelColor, mixColors, type Theme } from '../../../theme';
import { INK, PAPER, WHITE } from '../finishes';
import type { StyleSpec } from '../styleSpecs';

/** Two tones for each scheme, so that adjacent ineligible segments stay distinct. */
const INELIGIBLE_COLORS = {
  dark: ['#4B4E57', '#3E4149'],
  light: ['#D3D5DB', '#C3C6CD'],
} as const;

/** A segment with its final color. */
export interface Wedge {
  startAngle: number;
  endAngle: number;
  fill: string;
}

/** Browns a dark color and yellows a light one, which keeps the contrast of its label. */
function ageColor(color: string): string {
  return getLabelColor(color) === WHITE
    ? mixColors(color, INK, 0.12)
    : mixColors(color, PAPER, 0.2);
}

export function createWedges(segments: readonly Segment[], spec: StyleSpec, theme: Theme): Wedge[] {
  const [evenGrey, oddGrey] = INELIGIBLE_COLORS[theme.scheme];
  if (segments.length === 0) return [{ startAngle: 0, endAngle: FULL_TURN, fill: evenGrey }];
  return segments.map(({ startAngle, endAngle, color, eligible }, index) => {
    const grey = index % 2 === 0 ? evenGrey : oddGrey;
    const fill = eligible ? color : grey;
    return { startAngle, endAngle, fill: spec.isPainted ? ageColor(fill) : fill };
  });
}

/** Returns the mean of the fills, weighted by arc: the color that a fast wheel blends into. */
function computeMeanColor(wedges: readonly Wedge[]): string {
  const mean = { r: 0, g: 0, b: 0 };
  for (const { startAngle, endAngle, fill } of wedges) {
    const share = (endAngle - startAngle) / FULL_TURN;
    const { r, g, b } = colord(fill).toRgb();
    mean.r += r * share;
    mean.g += g * share;
    mean.b += b * share;
  }
  return colord(mean).toHex();
}

/** Returns the mean color, tinted with the theme's paint so that mixed hues do not turn grey. */
export function computeBlurColor(wedges: readonly Wedge[], paint: string): string {
  return mixColors(computeMeanColor(wedges), paint, 0.4);
}
