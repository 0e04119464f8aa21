import { LIMITS, type Range } from '../../../domain/limits';

const SPEED_NAMES = ['Gentle', 'Easy', 'Normal', 'Fast', 'Wild'];

function listIntegers({ min, max }: Range): number[] {
  return Array.from({ length: max - min + 1 }, (_, index) => min + index);
}

export const SPEEDS = listIntegers(LIMITS.speed);

/** Whole seconds, and `currentDuration`, which on an imported wheel can be a fraction. */
export function listDurations(currentDuration: number): number[] {
  const durations = new Set([...listIntegers(LIMITS.durationSec), currentDuration]);
  return [...durations].sort((first, second) => first - second);
}

export function formatSpeed(speed: number): string {
  return `${speed} · ${SPEED_NAMES[speed - LIMITS.speed.min]}`;
}

/** Abbreviated to fit a picker of half a small phone's width. */
export function formatDuration(durationSec: number): string {
  return `${durationSec.toLocaleString()} sec`;
}
