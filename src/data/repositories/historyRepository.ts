import type { Draw } from '../../domain/draw';
import { computeSum } from '../../domain/odds';
import type { DocumentStorage, ReadResult } from './documentStorage';
import {
  addToIndex,
  filterIndex,
  findPageNumbers,
  getNextPosition,
  getPageKey,
  readHistoryCatalog,
  type HistoryCatalog,
} from './historyCatalog';
import {
  HISTORY_INDEX_KEY,
  historyPageSchema,
  type HistoryIndex,
  type HistoryPosition,
} from './storageSchema';

/** A batch reads pages until it holds this many draws, so that it fills a screen. */
const MIN_BATCH_SIZE = 40;

/** A wheel that has draws. It may have been deleted since. */
export interface HistoryWheel {
  id: string;
  name: string;
  drawCount: number;
}

export interface HistoryBatch {
  /** Newest first. */
  draws: Draw[];
  /** Pass it to read the next older batch. Null after the oldest. */
  nextCursor: number | null;
  unreadablePageCount: number;
}

/** A null `wheelId` means every wheel. Every write is idempotent. Calls must not overlap. */
export interface HistoryRepository {
  listWheels(): Promise<HistoryWheel[]>;
  readBatch(wheelId: string | null, cursor?: number): Promise<HistoryBatch>;
  findNextPosition(): Promise<HistoryPosition>;
  /** Returns the number of the page that holds the draw. */
  appendDraw(draw: Draw, position: HistoryPosition): Promise<number>;
  markReturned(drawId: string, pageNumber: number, returnedAt: string): Promise<void>;
  /** An unreadable page is left as it is. */
  removeDraws(wheelId: string | null): Promise<void>;
  invalidateCache(): void;
}

export function createHistoryRepository(documents: DocumentStorage): HistoryRepository {
  let cachedCatalog: HistoryCatalog | undefined;

  async function loadCatalog(): Promise<HistoryCatalog> {
    cachedCatalog ??= await readHistoryCatalog(documents);
    return cachedCatalog;
  }

  function invalidateCache(): void {
    cachedCatalog = undefined;
  }

  function readPage(pageNumber: number): Promise<ReadResult<Draw[]>> {
    return documents.read(getPageKey(pageNumber), historyPageSchema);
  }

  function tryReadPage(pageNumber: number): Promise<ReadResult<Draw[]>> {
    return documents.tryRead(getPageKey(pageNumber), historyPageSchema);
  }

  async function writeIndex(catalog: HistoryCatalog, index: HistoryIndex): Promise<void> {
    if (catalog.isIndexWritable) await documents.write(HISTORY_INDEX_KEY, index);
  }

  async function appendDraw(
    draw: Draw,
    { pageNumber, drawIndex }: HistoryPosition,
  ): Promise<number> {
    const { status, value: draws = [] } = await readPage(pageNumber);
    if (status === 'unreadable') {
      return appendDraw(draw, { pageNumber: pageNumber + 1, drawIndex: 0 });
    }
    if (draws[drawIndex]?.id === draw.id) return pageNumber;

    const catalog = await loadCatalog();
    // A write that rejects may still have been stored, so the cache is valid only after success.
    invalidateCache();
    if (status === 'missing') {
      await writeIndex(catalog, catalog.index);
      catalog.pageNumbers = [pageNumber, ...catalog.pageNumbers];
    }
    await documents.write(getPageKey(pageNumber), [...draws, draw]);
    addToIndex(catalog.index, draw, pageNumber);
    cachedCatalog = { ...catalog, nextPosition: getNextPosition(pageNumber, draws.length + 1) };
    return pageNumber;
  }

  return {
    appendDraw,
    invalidateCache,

    findNextPosition: async () => (await loadCatalog()).nextPosition,

    async listWheels() {
      // A read failure can be temporary, and the lock check depends on a complete list.
      if (cachedCatalog?.unreadablePageNumbers.length) invalidateCache();
      const { index } = await loadCatalog();
      return Object.entries(index).map(([id, { name, drawCounts }]) => ({
        id,
        name,
        drawCount: computeSum(Object.values(drawCounts)),
      }));
    },

    async readBatch(wheelId, cursor = Infinity) {
      const batch: HistoryBatch = { draws: [], nextCursor: null, unreadablePageCount: 0 };
      const pageNumbers = findPageNumbers(await loadCatalog(), wheelId);
      for (const pageNumber of pageNumbers.filter((number) => number <= cursor)) {
        if (batch.draws.length >= MIN_BATCH_SIZE) return { ...batch, nextCursor: pageNumber };
        const { status, value: draws = [] } = await tryReadPage(pageNumber);
        if (status === 'unreadable') batch.unreadablePageCount += 1;
        batch.draws.push(
          ...draws.filter((draw) => wheelId === null || draw.wheelId === wheelId).reverse(),
        );
      }
      return batch;
    },

    async markReturned(drawId, pageNumber, returnedAt) {
      const { value: draws } = await readPage(pageNumber);
      if (!draws?.some(({ id }) => id === drawId)) return;
      await documents.write(
        getPageKey(pageNumber),
        draws.map((draw) => (draw.id === drawId ? { ...draw, returnedAt } : draw)),
      );
    },

    async removeDraws(wheelId) {
      invalidateCache();
      const catalog = await readHistoryCatalog(documents);
      const isKept = (id: string): boolean => wheelId !== null && id !== wheelId;
      const indexedPageNumbers = new Set(catalog.pageNumbers);
      for (const pageNumber of findPageNumbers(catalog, wheelId)) {
        // Rejecting on a page that never becomes readable would block every later change.
        const { value: draws } = await tryReadPage(pageNumber);
        const keptDraws = draws?.filter((draw) => isKept(draw.wheelId));
        // A page that the index omits is read again with the next catalog.
        if (!keptDraws) indexedPageNumbers.delete(pageNumber);
        else if (keptDraws.length === 0) await documents.remove(getPageKey(pageNumber));
        else await documents.write(getPageKey(pageNumber), keptDraws);
      }
      await writeIndex(
        catalog,
        filterIndex(catalog.index, (id, number) => isKept(id) && indexedPageNumbers.has(number)),
      );
    },
  };
}
