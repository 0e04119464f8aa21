import type { Size } from '../../../components';
import { getNoise } from '../../../components/backdrop';
import type { ConfettiSpec } from './confettiShapes';

/** The golden angle, in radians, spreads any number of pieces evenly. */
const LAUNCH_ANGLE_STEP = 2.39996;
/** Air resistance: the burst has covered 95% of its distance at a progress of 3 / DRAG. */
const DRAG = 13;
const FADE_START = 0.72;
/** The burst is aimed against gravity, by this share of the height. */
const BURST_OFFSETS = { [1]: -0.24, [-1]: 0.08 };

/** One piece's path, in points from the center of the view. */
interface Trajectory {
  burstX: number;
  burstY: number;
  fallDistance: number;
  swayDistance: number;
  /** In radians over the whole flight. */
  turn: number;
  phase: number;
}

interface PiecePose {
  x: number;
  y: number;
  /** In radians. */
  angle: number;
  flip: number;
  opacity: number;
}

export function createTrajectory(
  index: number,
  { width, height }: Size,
  gravity: ConfettiSpec['gravity'],
): Trajectory {
  const launchAngle = index * LAUNCH_ANGLE_STEP;
  const power = 0.4 + 0.6 * getNoise(index, 1);
  return {
    burstX: Math.cos(launchAngle) * power * width * 0.56,
    burstY: (Math.sin(launchAngle) * power * 0.4 + BURST_OFFSETS[gravity]) * height,
    fallDistance: gravity * height * (0.5 + 0.4 * getNoise(index, 2)),
    swayDistance: Math.min(width, height) * 0.035,
    turn: (index % 2 === 0 ? 1 : -1) * (6 + 9 * getNoise(index, 3)),
    phase: 2 * Math.PI * getNoise(index, 4),
  };
}

/** Returns a piece's pose at `progress` from 0 to 1. It is transparent at both ends. */
export function computePiecePose(
  trajectory: Trajectory,
  motion: ConfettiSpec['motion'],
  progress: number,
): PiecePose {
  'worklet';
  const { burstX, burstY, fallDistance, swayDistance, turn, phase } = trajectory;
  const remaining = Math.exp(-DRAG * progress);
  const sway = motion === 'trail' ? 0 : swayDistance * Math.sin(phase + turn * progress);
  const angles = {
    tumble: phase + turn * progress,
    spin: phase + turn * progress,
    trail: Math.atan2(
      burstY * DRAG * remaining + 1.4 * fallDistance * progress ** 0.4,
      burstX * DRAG * remaining,
    ),
    float: 0,
  };
  return {
    x: (burstX + sway) * (1 - remaining),
    y: burstY * (1 - remaining) + fallDistance * progress ** 1.4,
    angle: angles[motion],
    flip: motion === 'tumble' ? Math.cos(phase + 2 * turn * progress) : 1,
    opacity: Math.min(1, progress * 40, (1 - progress) / (1 - FADE_START)),
  };
}
