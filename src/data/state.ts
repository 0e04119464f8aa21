import { createStore, type StoreApi } from 'zustand/vanilla';

import { DEFAULT_SETTINGS, type Settings } from '../domain/settings';
import type { SpinPlan } from '../domain/spinPlan';
import type { Wheel } from '../domain/wheel';

/** What the launch found in storage and could not read. The values are left as they are. */
export interface LoadProblems {
  /** Storage could not be listed, so nothing was loaded. */
  isStorageUnavailable: boolean;
  unreadableWheelCount: number;
  unreadableOperationCount: number;
  areSettingsUnreadable: boolean;
}

/** A mirror of storage: it changes only after a write has succeeded. */
export interface DataState {
  isLoaded: boolean;
  wheels: Readonly<Record<string, Wheel>>;
  settings: Settings;
  loadProblems: LoadProblems;
  /** Increases at every change to the history. */
  historyRevision: number;
  /** True from a failed write of a pending operation until a retry finishes it. */
  hasUnfinishedOperation: boolean;
}

export type SpinState =
  | { status: 'idle'; wheelId: string | null; plan: null }
  // `plan` is null until the pending draw is stored.
  | { status: 'spinning'; wheelId: string; plan: SpinPlan | null }
  | { status: 'revealed'; wheelId: string; plan: SpinPlan };

export interface StateStores {
  data: StoreApi<DataState>;
  spin: StoreApi<SpinState>;
}

export function createStateStores(): StateStores {
  return {
    data: createStore<DataState>(() => ({
      isLoaded: false,
      wheels: {},
      settings: DEFAULT_SETTINGS,
      loadProblems: {
        isStorageUnavailable: false,
        unreadableWheelCount: 0,
        unreadableOperationCount: 0,
        areSettingsUnreadable: false,
      },
      historyRevision: 0,
      hasUnfinishedOperation: false,
    })),
    spin: createStore<SpinState>(() => ({ status: 'idle', wheelId: null, plan: null })),
  };
}
