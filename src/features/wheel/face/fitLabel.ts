// Lengths are in wheel units.

import {
  fitText,
  getBlockClearance,
  getClearanceRatio,
  type TextConstraints,
  type TextLayout,
} from './fitText';

/** From this arc, a label is centered between hub and rim instead of ending at the rim. */
const MIN_CENTERED_ARC = 90;
const MIN_PREFERRED_ICON_SIZE = 9;
const MAX_ICON_SIZE = 15;
const ICON_TO_FONT_RATIO = 1.3;
/** The segment's width at an icon, and the gap after the icon, as multiples of its size. */
const ICON_CLEARANCE = 1.4;
const ICON_GAP_RATIO = 0.24;

interface LabelInput extends TextConstraints {
  hasIcon: boolean;
}

interface LabelLayout {
  text: TextLayout | null;
  icon: { size: number; centerRadius: number } | null;
}

interface IconInput {
  arc: number;
  outerRadius: number;
  minSize: number;
  maxSize: number;
}

/** Returns the icon at the outer end of the segment, or null if it would be below `minSize`. */
export function fitIcon({ arc, outerRadius, minSize, maxSize }: IconInput): LabelLayout['icon'] {
  const size = Math.min(maxSize, outerRadius / (1 + ICON_CLEARANCE * getClearanceRatio(arc)));
  return size < minSize ? null : { size, centerRadius: outerRadius - size / 2 };
}

/** The name takes priority: the icon is dropped if it leaves no room for text. */
function fitAtRim(input: LabelInput): LabelLayout {
  const textWithoutIcon = fitText(input);
  const preferredSize = (textWithoutIcon?.fontSize ?? MAX_ICON_SIZE) * ICON_TO_FONT_RATIO;
  const maxSize = Math.min(MAX_ICON_SIZE, Math.max(MIN_PREFERRED_ICON_SIZE, preferredSize));
  const icon = input.hasIcon ? fitIcon({ ...input, minSize: input.minFontSize, maxSize }) : null;
  if (!icon || !textWithoutIcon) return { text: textWithoutIcon, icon };

  const outerRadius = input.outerRadius - icon.size * (1 + ICON_GAP_RATIO);
  const text = fitText({ ...input, outerRadius });
  return text ? { text, icon } : { text: textWithoutIcon, icon: null };
}

/** Fits one label, independently of the others. */
export function fitLabel(input: LabelInput): LabelLayout {
  const layout = fitAtRim(input);
  if (input.arc < MIN_CENTERED_ARC || !layout.text) return layout;

  const { fontSize, lines } = layout.text;
  const texts = lines.map(({ text }) => text);
  const minRadius = Math.max(input.innerRadius, fontSize * getBlockClearance(texts, input.arc));
  const startRadius = Math.min(...lines.map((line) => line.centerRadius - line.width / 2));
  const shift = (startRadius - minRadius) / 2;
  return {
    text: {
      fontSize,
      lines: lines.map((line) => ({ ...line, centerRadius: line.centerRadius - shift })),
    },
    icon: layout.icon && { ...layout.icon, centerRadius: layout.icon.centerRadius - shift },
  };
}
