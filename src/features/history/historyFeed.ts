import { startOfDay } from 'date-fns/startOfDay';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { HistoryBatch, Stores } from '../../data';
import type { Wheel } from '../../domain/wheel';
import {
  buildFilters,
  createAllWheelsFilter,
  findFilter,
  type HistoryFilter,
} from './historyFilters';

/** The history as last read. `draws` holds every batch that has been loaded for `filter`. */
export interface HistoryFeedState extends HistoryBatch {
  status: 'loading' | 'loaded' | 'failed';
  filter: HistoryFilter;
  filters: HistoryFilter[];
  wheels: Readonly<Record<string, Wheel>>;
  /** Null until the first load. */
  historyRevision: number | null;
  hasUnfinishedOperation: boolean;
  todayMs: number;
}

/** Changes only when one of its methods is called, so a hidden screen costs nothing. */
export interface HistoryFeed {
  store: StoreApi<HistoryFeedState>;
  /** Reads what has changed. The loaded draws stay if the history is the same. */
  refresh(): Promise<void>;
  /** Reads the newest batch again. */
  reload(): Promise<void>;
  selectWheel(wheelId: string | null): Promise<void>;
  loadNextBatch(): Promise<void>;
}

export function createHistoryFeed(
  { data, actions }: Pick<Stores, 'data' | 'actions'>,
  initialWheelId: string | null,
): HistoryFeed {
  const store = createStore<HistoryFeedState>(() => ({
    status: 'loading',
    filter: createAllWheelsFilter(0),
    filters: [],
    wheels: {},
    historyRevision: null,
    hasUnfinishedOperation: false,
    todayMs: startOfDay(Date.now()).getTime(),
    draws: [],
    nextCursor: null,
    unreadablePageCount: 0,
  }));
  let selectedWheelId = initialWheelId;
  /** The only read whose result still applies. */
  let activeRead: object | null = null;

  /** Applies the result of `read`, unless a later read has started in the meantime. */
  async function applyRead(read: () => Promise<Partial<HistoryFeedState>>): Promise<void> {
    activeRead = read;
    const changes = await read().catch(() => ({ status: 'failed' as const }));
    if (activeRead !== read) return;
    activeRead = null;
    store.setState(changes);
  }

  function load({ keepsDraws }: { keepsDraws: boolean }): Promise<void> {
    return applyRead(async () => {
      const { wheels, historyRevision, hasUnfinishedOperation } = data.getState();
      const historyWheels = await actions.listHistoryWheels();
      const filters = buildFilters(historyWheels, wheels, [initialWheelId, selectedWheelId]);
      const filter = findFilter(filters, selectedWheelId);
      const current = store.getState();
      const isListCurrent =
        keepsDraws &&
        current.status === 'loaded' &&
        current.historyRevision === historyRevision &&
        current.filter.wheelId === filter.wheelId;
      const batch = isListCurrent ? {} : await actions.readHistory(filter.wheelId);
      return {
        ...batch,
        status: 'loaded',
        filter,
        filters,
        wheels,
        historyRevision,
        hasUnfinishedOperation,
      };
    });
  }

  return {
    store,

    async refresh() {
      const current = store.getState();
      const todayMs = startOfDay(Date.now()).getTime();
      if (todayMs !== current.todayMs) store.setState({ todayMs });
      const { wheels, historyRevision } = data.getState();
      const isCurrent =
        current.status === 'loaded' &&
        current.wheels === wheels &&
        current.historyRevision === historyRevision;
      if (!isCurrent) await load({ keepsDraws: true });
    },

    reload: () => load({ keepsDraws: false }),

    selectWheel(wheelId) {
      selectedWheelId = wheelId;
      return load({ keepsDraws: true });
    },

    async loadNextBatch() {
      const { filter, draws, nextCursor, unreadablePageCount } = store.getState();
      if (nextCursor === null || activeRead) return;
      await applyRead(async () => {
        const batch = await actions.readHistory(filter.wheelId, nextCursor);
        return {
          draws: draws.concat(batch.draws),
          nextCursor: batch.nextCursor,
          unreadablePageCount: unreadablePageCount + batch.unreadablePageCount,
        };
      });
    },
  };
}
