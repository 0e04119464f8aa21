import type { WheelStyle } from '../../domain/wheelContent';

export const WHEEL_STYLE_NAMES: Record<WheelStyle, string> = {
  classic: 'Classic',
  deluxe3d: '3D Deluxe',
  retro: 'Retro',
  pegboard: 'Pegboard',
};
