import type { Draw } from '../../domain/draw';
import { parseKeyNumbers, type DocumentStorage } from './documentStorage';
import {
  HISTORY_INDEX_KEY,
  HISTORY_PAGE_SIZE,
  historyIndexSchema,
  historyPageSchema,
  KEY_PREFIXES,
  type HistoryIndex,
  type HistoryPosition,
} from './storageSchema';

/**
 * What the history holds, without its draws. The stored index covers only closed pages, so a spin
 * rewrites it once in HISTORY_PAGE_SIZE draws. Any page that it omits is read to complete `index`.
 */
export interface HistoryCatalog {
  index: HistoryIndex;
  /** Highest first. */
  pageNumbers: number[];
  /** Pages that are absent from `index` because they could not be read. */
  unreadablePageNumbers: number[];
  nextPosition: HistoryPosition;
  /** False when the stored index is unreadable and therefore must not be overwritten. */
  isIndexWritable: boolean;
}

export function getPageKey(pageNumber: number): string {
  return `${KEY_PREFIXES.historyPage}${pageNumber}`;
}

export function addToIndex(index: HistoryIndex, draw: Draw, pageNumber: number): void {
  const drawCounts = index[draw.wheelId]?.drawCounts ?? {};
  drawCounts[pageNumber] = (drawCounts[pageNumber] ?? 0) + 1;
  index[draw.wheelId] = { name: draw.wheelName, drawCounts };
}

/** Returns the part of `index` that `isKept` accepts. A wheel without any count is left out. */
export function filterIndex(
  index: HistoryIndex,
  isKept: (wheelId: string, pageNumber: number) => boolean,
): HistoryIndex {
  const filteredIndex: HistoryIndex = {};
  for (const [wheelId, { name, drawCounts }] of Object.entries(index)) {
    const keptCounts = Object.entries(drawCounts).filter(([key]) => isKept(wheelId, Number(key)));
    if (keptCounts.length > 0) {
      filteredIndex[wheelId] = { name, drawCounts: Object.fromEntries(keptCounts) };
    }
  }
  return filteredIndex;
}

/** Returns where the next draw goes when the last page, `pageNumber`, holds `drawCount` draws. */
export function getNextPosition(pageNumber: number, drawCount: number): HistoryPosition {
  return drawCount < HISTORY_PAGE_SIZE
    ? { pageNumber, drawIndex: drawCount }
    : { pageNumber: pageNumber + 1, drawIndex: 0 };
}

/** Returns the pages that can hold draws of `wheelId`, or of any wheel if null, highest first. */
export function findPageNumbers(catalog: HistoryCatalog, wheelId: string | null): number[] {
  if (wheelId === null) return catalog.pageNumbers;
  const drawCounts = catalog.index[wheelId]?.drawCounts ?? {};
  return catalog.pageNumbers.filter(
    (pageNumber) => pageNumber in drawCounts || catalog.unreadablePageNumbers.includes(pageNumber),
  );
}

export async function readHistoryCatalog(documents: DocumentStorage): Promise<HistoryCatalog> {
  const prefix = KEY_PREFIXES.historyPage;
  const pageNumbers = parseKeyNumbers(await documents.listKeys(prefix), prefix);
  const storedIndex = await documents.tryRead(HISTORY_INDEX_KEY, historyIndexSchema);
  const index = storedIndex.value ?? {};
  const closedPageNumbers = new Set(
    Object.values(index).flatMap(({ drawCounts }) => Object.keys(drawCounts).map(Number)),
  );
  const lastPageNumber = Math.max(pageNumbers[0] ?? -1, ...closedPageNumbers);
  const catalog: HistoryCatalog = {
    index,
    pageNumbers,
    unreadablePageNumbers: [],
    nextPosition: { pageNumber: lastPageNumber + 1, drawIndex: 0 },
    isIndexWritable: storedIndex.status !== 'unreadable',
  };

  const openPageNumbers = pageNumbers.filter((pageNumber) => !closedPageNumbers.has(pageNumber));
  for (const pageNumber of openPageNumbers.reverse()) {
    const { value: draws } = await documents.tryRead(getPageKey(pageNumber), historyPageSchema);
    if (!draws) {
      catalog.unreadablePageNumbers.push(pageNumber);
      continue;
    }
    draws.forEach((draw) => addToIndex(index, draw, pageNumber));
    if (pageNumber === lastPageNumber) {
      catalog.nextPosition = getNextPosition(pageNumber, draws.length);
    }
  }
  return catalog;
}
