import {
  createArcPath,
  createCirclePath,
  createSparklePath,
  createStarPath,
} from '../../../components/backdrop';
import type { ConfettiKind } from '../../../theme';

/** Shapes are drawn within this distance of the origin. */
export const SHAPE_EXTENT = 12;

interface ConfettiShape {
  path: string;
  /** When given, the path is a line with round ends instead of a filled area. */
  strokeWidth?: number;
}

export interface ConfettiSpec {
  shapes: readonly ConfettiShape[];
  /** 1 falls and -1 rises. */
  gravity: 1 | -1;
  /** `tumble` flips like paper, `spin` turns in its plane, `trail` points along its path. */
  motion: 'tumble' | 'spin' | 'trail' | 'float';
}

const TICKET_PATH = 'M-10 -5.5H10V-2A2 2 0 0 0 10 2V5.5H-10V2A2 2 0 0 0 -10 -2Z';

function createBubble(radius: number): ConfettiShape {
  return {
    path: createCirclePath(radius) + createArcPath(radius * 0.58, 280, 340),
    strokeWidth: 1.5,
  };
}

export const CONFETTI_SPECS: Record<ConfettiKind, ConfettiSpec> = {
  foilStrips: {
    shapes: [
      { path: 'M-8 -3H8V3H-8Z' },
      { path: 'M-10 0q2.5 -6 5 0t5 0t5 0t5 0', strokeWidth: 2.4 },
      { path: 'M-6 -4H6V4H-6Z' },
      { path: createSparklePath(9) },
    ],
    gravity: 1,
    motion: 'tumble',
  },
  ticketsAndStars: {
    shapes: [{ path: TICKET_PATH }, { path: createStarPath(5, 9, 3.8) }],
    gravity: 1,
    motion: 'tumble',
  },
  lightStreaks: {
    shapes: [
      { path: 'M-10.5 0H10.5', strokeWidth: 2.6 },
      { path: 'M-12 0L9 -2.2A2.2 2.2 0 0 1 9 2.2Z' },
      { path: createSparklePath(7) },
    ],
    gravity: 1,
    motion: 'trail',
  },
  bubbles: {
    shapes: [createBubble(10.5), createBubble(7), createBubble(5)],
    gravity: -1,
    motion: 'float',
  },
  paperStars: {
    shapes: [
      { path: createStarPath(5, 10, 5) },
      { path: createStarPath(5, 7, 3.4) },
      { path: createStarPath(5, 9, 4.2), strokeWidth: 1.6 },
    ],
    gravity: 1,
    motion: 'tumble',
  },
  sprinkles: {
    shapes: [
      { path: 'M-6.5 0H6.5', strokeWidth: 5.5 },
      { path: 'M-6 2Q0 -3 6 2', strokeWidth: 5 },
      { path: createCirclePath(4.2) },
    ],
    gravity: 1,
    motion: 'spin',
  },
  geometricShapes: {
    shapes: [
      { path: 'M0 -8L7.5 5H-7.5Z' },
      { path: 'M-5.5 -5.5H5.5V5.5H-5.5Z' },
      { path: createCirclePath(5.5), strokeWidth: 2.8 },
      { path: 'M-8 -3A8 8 0 0 0 8 -3Z' },
      { path: 'M-6 0H6M0 -6V6', strokeWidth: 3 },
    ],
    gravity: 1,
    motion: 'spin',
  },
};
