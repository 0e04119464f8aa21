export type WheelPhase = 'idle' | 'spinning' | 'revealed';

export type PointerSide = 'top' | 'right';

export type LabelFont = 'sans' | 'serif';

/** The radii of a ring, in wheel units. */
export interface RingRadii {
  innerRadius: number;
  outerRadius: number;
}
