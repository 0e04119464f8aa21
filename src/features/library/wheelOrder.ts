import type { Wheel } from '../../domain/wheel';

function getLastUsedMs({ updatedAt, lastSpunAt }: Wheel): number {
  return Math.max(Date.parse(updatedAt), Date.parse(lastSpunAt ?? updatedAt));
}

/** Returns the wheels with the most recently edited or spun one first. */
export function sortByLastUse(wheels: readonly Wheel[]): Wheel[] {
  return wheels
    .map((wheel) => ({ wheel, lastUsedMs: getLastUsedMs(wheel) }))
    .sort((first, second) => second.lastUsedMs - first.lastUsedMs)
    .map(({ wheel }) => wheel);
}
