import type { HistoryWheel } from '../../data';
import { computeSum } from '../../domain/odds';
import { filterByQuery } from '../../domain/search';
import { formatCount } from '../../domain/text';
import type { Wheel } from '../../domain/wheel';

export interface HistoryFilter {
  /** Null selects every wheel. */
  wheelId: string | null;
  /** Unique among the filters. */
  label: string;
  drawCount: number;
  /** Absent for a deleted wheel and for the filter of every wheel. */
  wheel?: Wheel;
  /** The name at the wheel's latest draw, if it has been renamed since. */
  formerName?: string;
}

export function createAllWheelsFilter(drawCount: number): HistoryFilter {
  return { wheelId: null, label: 'All wheels', drawCount };
}

/** Appends " (2)", " (3)" and so on to each label that an earlier filter has. */
function deduplicateLabels(filters: readonly HistoryFilter[]): HistoryFilter[] {
  const usedLabels = new Set<string>();
  return filters.map((filter) => {
    let { label } = filter;
    for (let number = 2; usedLabels.has(label); number++) label = `${filter.label} (${number})`;
    usedLabels.add(label);
    return { ...filter, label };
  });
}

/** Saved wheels rank by their last spin, and above deleted ones. */
function getRank({ wheelId, wheel }: HistoryFilter): number {
  if (wheelId === null) return Infinity;
  return wheel ? Date.parse(wheel.lastSpunAt ?? wheel.createdAt) : 0;
}

/**
 * Returns the filter of every wheel, then one for each wheel that has draws. The saved wheels of
 * `includedIds` are listed even without draws.
 */
export function buildFilters(
  historyWheels: readonly HistoryWheel[],
  savedWheels: Readonly<Record<string, Wheel>>,
  includedIds: readonly (string | null)[],
): HistoryFilter[] {
  const historyById = new Map(historyWheels.map((entry) => [entry.id, entry]));
  // Numbers follow creation order, so that a spin never swaps the labels of two wheels.
  const savedFilters = Object.values(savedWheels)
    .filter(({ id }) => historyById.has(id) || includedIds.includes(id))
    .sort((first, second) => Date.parse(first.createdAt) - Date.parse(second.createdAt))
    .map((wheel) => {
      const { name, drawCount } = historyById.get(wheel.id) ?? { name: wheel.name, drawCount: 0 };
      const formerName = name === wheel.name ? undefined : name;
      return { wheelId: wheel.id, label: wheel.name, drawCount, wheel, formerName };
    });
  const deletedFilters = historyWheels
    .filter(({ id }) => !savedWheels[id])
    .map(({ id, name, drawCount }) => ({ wheelId: id, label: name, drawCount }));

  return deduplicateLabels([
    createAllWheelsFilter(computeSum(historyWheels.map(({ drawCount }) => drawCount))),
    ...savedFilters,
    ...deletedFilters,
  ]).sort((first, second) => getRank(second) - getRank(first));
}

/** Falls back to every wheel, because a deleted wheel loses its filter with its last draw. */
export function findFilter(
  filters: readonly HistoryFilter[],
  wheelId: string | null,
): HistoryFilter {
  const filter = filters.find((other) => other.wheelId === wheelId) ?? filters[0];
  if (!filter) throw new RangeError('filters must start with the filter of every wheel');
  return filter;
}

export function describeFilter({ wheelId, wheel, drawCount, formerName }: HistoryFilter): string {
  const count = formatCount(drawCount, 'draw');
  if (wheelId !== null && !wheel) return `${count} · Deleted`;
  return formerName ? `${count} · Was “${formerName}”` : count;
}

/** Matches the label and the former name. */
export function searchFilters(
  filters: readonly HistoryFilter[],
  query: string,
): readonly HistoryFilter[] {
  return filterByQuery(filters, query, ({ label, formerName = '' }) => `${label} ${formerName}`);
}
