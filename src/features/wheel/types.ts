export type WheelPhase = 'idle' | 'spinning' | 'revealed';

export type PointerSide = 'top' | 'right';
