export { Confetti } from './confetti/Confetti';
export { measureTextWidth } from './face/measureText';
export { WHEEL_STYLE_NAMES } from './styleSpecs';
export type { PointerSide, WheelPhase } from './types';
export { WheelThumbnail } from './WheelThumbnail';
export { WheelView } from './WheelView';
