import type { Size } from '../../../components';
import type { Frame } from '../../spin';
import type { PointerSide } from '../../wheel';

/** Lengths are designed for a panel of this width, and multiplied by `scale`. */
const REFERENCE_PANEL_WIDTH = 340;
export const CAPTION_HEIGHT = 26;
const BUTTON_HEIGHT = 68;
const GAP = 12;
/** In landscape, the reveal takes over this fraction of the wheel's width. */
const REVEAL_SHIFT_FRACTION = 0.5;
/** Keeps the panel clear of the exit control. It does not scale. */
const EXIT_CLEARANCE = 52;

export interface PresenterLayout {
  scale: number;
  pointerSide: PointerSide;
  wheel: Frame;
  /** The pool count above the wheel's name or the readout. */
  text: Frame;
  /** The winner. */
  reveal: Frame;
  /** How far the wheel moves left to make room for `reveal`. */
  revealShift: number;
  button: Frame;
}

function splitArea({ width, height }: Size, topClearance: number): { wheel: Frame; panel: Frame } {
  if (width > height) {
    const size = Math.min(height, width * 0.58);
    const margin = Math.min((width - size) * 0.04, 24);
    const panelHeight = Math.min(height - topClearance, size);
    return {
      wheel: { top: (height - size) / 2, left: 0, width: size, height: size },
      panel: {
        top: Math.max(topClearance, (height - panelHeight) / 2),
        left: size + margin,
        width: width - size - 2 * margin,
        height: panelHeight,
      },
    };
  }
  const size = Math.min(width, (height - topClearance) * 0.62);
  const panelWidth = Math.min(width - 32, size);
  return {
    wheel: { top: topClearance, left: (width - size) / 2, width: size, height: size },
    panel: {
      top: topClearance + size,
      left: (width - panelWidth) / 2,
      width: panelWidth,
      height: height - topClearance - size,
    },
  };
}

/** Gives the wheel the largest square that leaves room for a panel beside or below it. */
export function computePresenterLayout(area: Size, hasControls: boolean): PresenterLayout {
  const { wheel, panel } = splitArea(area, hasControls ? EXIT_CLEARANCE : 0);
  const scale = Math.min(panel.width, panel.height * 1.25) / REFERENCE_PANEL_WIDTH;
  const gap = GAP * scale;
  const buttonHeight = hasControls ? BUTTON_HEIGHT * scale : 0;
  const spareHeight = panel.height - buttonHeight - 3 * gap;
  const textHeight = Math.min(spareHeight, panel.width);
  const text = {
    ...panel,
    top: panel.top + gap + (spareHeight - textHeight) / 2,
    height: textHeight,
  };
  const buttonInset = panel.width * 0.08;
  const isLandscape = area.width > area.height;
  const revealShift = isLandscape ? wheel.width * REVEAL_SHIFT_FRACTION : 0;

  return {
    scale,
    pointerSide: isLandscape ? 'right' : 'top',
    wheel,
    text,
    reveal: { ...text, left: text.left - revealShift, width: text.width + revealShift },
    revealShift,
    button: {
      top: text.top + text.height + gap / 2,
      left: panel.left + buttonInset,
      width: panel.width - 2 * buttonInset,
      height: buttonHeight,
    },
  };
}
