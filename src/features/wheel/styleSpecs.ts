// Lengths are in wheel units: the hub is at the origin and the wheel's square spans -100 to 100.

import { toRadians } from '../../components/backdrop';
import type { WheelStyle } from '../../domain/wheelContent';
import type { LabelFont } from './types';

export const WHEEL_STYLE_NAMES: Record<WheelStyle, string> = {
  classic: 'Classic',
  deluxe3d: '3D Deluxe',
  retro: 'Retro',
  pegboard: 'Pegboard',
};

export const HALF_SIZE = 100;
export const BODY_RADIUS = 95;
/** How far the pointer's tip reaches into the face. */
export const POINTER_OVERLAP = 7.5;

export const DELUXE_TILT_ANGLE = 22;
/** Thickness of the Deluxe body behind the face. */
export const DELUXE_DEPTH = 25;
export const DELUXE_GEM_COUNT = 12;

export interface StyleSpec {
  faceRadius: number;
  hubRadius: number;
  pegRadius: number;
  labelFont: LabelFont;
  /** A painted face has paper-toned colors and ink outlines. */
  isPainted: boolean;
  /** The tilt, as an orthographic projection. Unlike `perspective`, it matches GL on every platform. */
  verticalScale: number;
}

const FLAT_STYLE = { labelFont: 'sans', isPainted: false, verticalScale: 1 } as const;

export const STYLE_SPECS: Record<WheelStyle, StyleSpec> = {
  classic: { ...FLAT_STYLE, faceRadius: 87.5, hubRadius: 13, pegRadius: 1.3 },
  deluxe3d: {
    ...FLAT_STYLE,
    faceRadius: 78,
    hubRadius: 14,
    pegRadius: 1.6,
    verticalScale: Math.cos(toRadians(DELUXE_TILT_ANGLE)),
  },
  retro: {
    ...FLAT_STYLE,
    faceRadius: 80,
    hubRadius: 14,
    pegRadius: 1.5,
    labelFont: 'serif',
    isPainted: true,
  },
  pegboard: { ...FLAT_STYLE, faceRadius: 81, hubRadius: 13, pegRadius: 2.2 },
};

/** Returns the points per wheel unit for a wheel whose square is `size` points wide. */
export function getScale(size: number): number {
  return size / (2 * HALF_SIZE);
}
