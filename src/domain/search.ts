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

/** Returns the items whose text contains every word of `query`, ignoring case and accents. */
export function filterByQuery<Item>(
  items: readonly Item[],
  query: string,
  getText: (item: Item) => string,
): readonly Item[] {
  const words = normalizeText(query).split(/\s+/).filter(Boolean);
  if (words.length === 0) return items;
  return items.filter((item) => {
    const text = normalizeText(getText(item));
    return words.every((word) => text.includes(word));
  });
}
