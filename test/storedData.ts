import { serializeDocument } from '../src/data/repositories/documentStorage';
import { addToIndex, getPageKey } from '../src/data/repositories/historyCatalog';
import {
  HISTORY_INDEX_KEY,
  HISTORY_PAGE_SIZE,
  KEY_PREFIXES,
} from '../src/data/repositories/storageSchema';
import { DEFAULT_SETTINGS } from '../src/domain/settings';

/** Returns the storage entries of an app that holds this data. `draws` is oldest first. */
export function createStorageEntries({
  wheels = [],
  draws = [],
  settings = undefined,
  entries = {},
} = {}) {
  const documents = Object.fromEntries(
    wheels.map((wheel) => [KEY_PREFIXES.wheel + wheel.id, wheel]),
  );
  if (settings) documents[`${KEY_PREFIXES.settings}0`] = { ...DEFAULT_SETTINGS, ...settings };

  const index = {};
  const pageCount = Math.ceil(draws.length / HISTORY_PAGE_SIZE);
  for (let pageNumber = 0; pageNumber < pageCount; pageNumber++) {
    const page = draws.slice(pageNumber * HISTORY_PAGE_SIZE, (pageNumber + 1) * HISTORY_PAGE_SIZE);
    documents[getPageKey(pageNumber)] = page;
    if (pageNumber < pageCount - 1) page.forEach((draw) => addToIndex(index, draw, pageNumber));
  }
  if (pageCount > 0) documents[HISTORY_INDEX_KEY] = index;

  return {
    ...Object.fromEntries(
      Object.entries(documents).map(([key, value]) => [key, serializeDocument(value)]),
    ),
    ...entries,
  };
}

/** Reads every draw straight from the stored pages, oldest first. */
export function readStoredDraws(values) {
  return [...values]
    .filter(([key]) => key.startsWith('spinlight/history/'))
    .sort(([first], [second]) => first.localeCompare(second, 'en', { numeric: true }))
    .flatMap(([, text]) => JSON.parse(text).data);
}

export function readStoredWheels(values) {
  return [...values]
    .filter(([key]) => key.startsWith('spinlight/wheel/'))
    .map(([, text]) => JSON.parse(text).data);
}
