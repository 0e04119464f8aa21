import type { Wheel } from '../../domain/wheel';

const COMBINING_MARKS = /[\u0300-\u036f\u064b-\u065f]/g;

/** Letters that Unicode does not decompose, and the punctuation that keyboards substitute. */
const EQUIVALENTS: Readonly<Record<string, string>> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ς: 'σ',
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
  '–': '-',
  '—': '-',
};
const REPLACEABLE_CHARACTERS = new RegExp(`[${Object.keys(EQUIVALENTS).join('')}]`, 'g');

function normalizeText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(COMBINING_MARKS, '')
    .toLowerCase()
    .replace(REPLACEABLE_CHARACTERS, (character) => EQUIVALENTS[character] ?? character);
}

/** Returns the wheels whose name contains every word of `query`, ignoring case and accents. */
export function filterWheels(wheels: readonly Wheel[], query: string): readonly Wheel[] {
  const words = normalizeText(query).split(/\s+/).filter(Boolean);
  if (words.length === 0) return wheels;
  return wheels.filter(({ name }) => {
    const normalizedName = normalizeText(name);
    return words.every((word) => normalizedName.includes(word));
  });
}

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
