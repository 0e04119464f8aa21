import type { Size } from '../../components';
import type { PointerSide } from '../wheel';
import type { Frame } from './components/StageScreen';

const MARGIN = 16;
const WHEEL_MARGIN = 6;
const HEADER_HEIGHT = 60;
const MAX_PANEL_WIDTH = 480;
const MIN_PANEL_WIDTH = 296;
/** The pool counter, the Spin button and the action row, or the winner card in their place. */
const CONTROLS_HEIGHT = { compact: 188, regular: 216, large: 248 };
const READOUT_HEIGHT = { compact: 44, regular: 60, large: 90 };

/** Where each part of the Spin screen goes, within its safe area. */
interface SpinLayout {
  pointerSide: PointerSide;
  isCompact: boolean;
  header: Frame;
  readout: Frame;
  wheel: Frame;
  controls: Frame;
}

function getDensity({ width, height }: Size): keyof typeof CONTROLS_HEIGHT {
  if (Math.min(width, height) >= 600) return 'large';
  return height < 640 ? 'compact' : 'regular';
}

function computePortraitLayout(area: Size): SpinLayout {
  const density = getDensity(area);
  const panelWidth = Math.min(MAX_PANEL_WIDTH, area.width - 2 * MARGIN);
  const panel = { left: (area.width - panelWidth) / 2, width: panelWidth };
  const controlsTop = area.height - CONTROLS_HEIGHT[density] - MARGIN / 2;
  const stageHeight = controlsTop - HEADER_HEIGHT - READOUT_HEIGHT[density];
  const wheelSize = Math.min(area.width - 2 * WHEEL_MARGIN, stageHeight - WHEEL_MARGIN);
  const readoutTop = HEADER_HEIGHT + (stageHeight - wheelSize) / 3;
  return {
    pointerSide: 'top',
    isCompact: density === 'compact',
    header: { top: 0, left: 0, width: area.width, height: HEADER_HEIGHT },
    readout: { ...panel, top: readoutTop, height: READOUT_HEIGHT[density] },
    wheel: {
      top: readoutTop + READOUT_HEIGHT[density],
      left: (area.width - wheelSize) / 2,
      width: wheelSize,
      height: wheelSize,
    },
    controls: { ...panel, top: controlsTop, height: CONTROLS_HEIGHT[density] },
  };
}

function computeLandscapeLayout(area: Size): SpinLayout {
  const density = getDensity(area);
  const widthBesideWheel = area.width - area.height - 2 * MARGIN;
  const panelWidth = Math.min(
    MAX_PANEL_WIDTH,
    Math.max(MIN_PANEL_WIDTH, area.width / 3, widthBesideWheel),
  );
  const stageWidth = area.width - panelWidth - 2 * MARGIN;
  const panel = { left: stageWidth + MARGIN, width: panelWidth };
  const wheelSize = Math.min(stageWidth, area.height) - 2 * WHEEL_MARGIN;
  const controlsHeight = CONTROLS_HEIGHT[density] + MARGIN;
  const panelHeight = READOUT_HEIGHT[density] + controlsHeight;
  const gap = Math.max(0, Math.min(2 * MARGIN, (area.height - HEADER_HEIGHT - panelHeight) / 3));
  const readoutTop = Math.max(
    HEADER_HEIGHT,
    (area.height + HEADER_HEIGHT / 2 - panelHeight - gap) / 2,
  );
  return {
    pointerSide: 'right',
    isCompact: density === 'compact',
    header: { top: 0, left: stageWidth, width: area.width - stageWidth, height: HEADER_HEIGHT },
    readout: { ...panel, top: readoutTop, height: READOUT_HEIGHT[density] },
    wheel: {
      top: (area.height - wheelSize) / 2,
      left: (stageWidth - wheelSize) / 2,
      width: wheelSize,
      height: wheelSize,
    },
    controls: {
      ...panel,
      top: readoutTop + READOUT_HEIGHT[density] + gap,
      height: controlsHeight,
    },
  };
}

/** The wheel never moves or resizes when the winner card replaces the controls. */
export function computeSpinLayout(area: Size): SpinLayout {
  return area.width > area.height ? computeLandscapeLayout(area) : computePortraitLayout(area);
}
