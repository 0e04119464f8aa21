import type { Size } from '../../../components';
import { computeSpinLayout, type Frame } from '../../spin';

const MAX_DIAL_SIZE = 460;

interface RemoteLayout {
  header: Frame;
  /** The Spin button and its rings, where the Spin screen has the wheel. */
  wheel: Frame;
  controls: Frame;
}

export function computeRemoteLayout(area: Size): RemoteLayout {
  const { header, wheel, controls } = computeSpinLayout(area);
  const size = Math.min(wheel.width, MAX_DIAL_SIZE);
  const centerY = area.width > area.height ? area.height / 2 : (header.height + controls.top) / 2;
  return {
    header,
    controls,
    wheel: {
      top: centerY - size / 2,
      left: wheel.left + (wheel.width - size) / 2,
      width: size,
      height: size,
    },
  };
}
