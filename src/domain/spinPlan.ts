import { z } from 'zod';

import { FULL_TURN, normalizeAngle } from './angles';
import { sampleFraction, type RandomSource } from './random';
import { computeSegments, segmentSchema, type SegmentSource } from './segments';
import { selectWinner } from './selection';
import { countSchema, idSchema } from './wheel';

const BASE_TURN_COUNT = 3;
/** Fraction of the winner's arc, at each edge, where the pointer never stops. */
const EDGE_MARGIN = 0.1;
/** Release speeds in degrees a second. */
const FLICK_SPEED = 240;
const EXTRA_TURN_SPEEDS = [720, 1440];

export const spinPlanSchema = z.object({
  drawId: idSchema,
  winner: segmentSchema,
  winnerIndex: countSchema,
  probability: z.number(),
  segments: z.array(segmentSchema),
  startAngle: z.number(),
  targetAngle: z.number(),
  durationMs: z.number(),
});
export type SpinPlan = Readonly<z.infer<typeof spinPlanSchema>>;

/** The wheel's rotation and angular velocity (degrees a second) when the spin is requested. */
export interface SpinStart {
  angle: number;
  velocity: number;
}

export interface SpinSource extends SegmentSource {
  speed: number;
  durationSec: number;
}

export function isFlick(velocity: number): boolean {
  'worklet';
  return Math.abs(velocity) >= FLICK_SPEED;
}

/** Selects the winner, then derives the rotation that stops on it. `start` never affects who wins. */
export function createSpinPlan(
  wheel: SpinSource,
  start: SpinStart,
  drawId: string,
  random: RandomSource,
): SpinPlan {
  const selection = selectWinner(wheel.options, wheel.oddsMode, random);
  const segments = computeSegments(wheel);
  const winnerIndex = segments.findIndex(({ optionId }) => optionId === selection.winner.id);
  const winner = segments[winnerIndex];
  if (!winner) throw new Error(`No segment has optionId ${selection.winner.id}`);

  const arcFraction = EDGE_MARGIN + sampleFraction(random) * (1 - 2 * EDGE_MARGIN);
  const pointerAngle = winner.startAngle + arcFraction * (winner.endAngle - winner.startAngle);

  const direction = start.velocity < 0 ? -1 : 1;
  const startAngle = normalizeAngle(start.angle);
  const extraTurnCount = EXTRA_TURN_SPEEDS.filter(
    (speed) => Math.abs(start.velocity) >= speed,
  ).length;
  const turnCount = BASE_TURN_COUNT + wheel.speed + extraTurnCount;
  const partialTurn = normalizeAngle(direction * (-pointerAngle - startAngle));

  return {
    drawId,
    winner,
    winnerIndex,
    probability: selection.probability,
    segments,
    startAngle,
    targetAngle: startAngle + direction * (turnCount * FULL_TURN + partialTurn),
    durationMs: wheel.durationSec * 1000,
  };
}
