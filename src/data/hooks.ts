import { createContext, useContext } from 'react';
import { useStore } from 'zustand';

import type { Settings } from '../domain/settings';
import type { Wheel } from '../domain/wheel';
import type { Actions, Stores } from './createStores';
import type { DataState, SpinState } from './state';

export const StoresContext = createContext<Stores | null>(null);

export function useStores(): Stores {
  const stores = useContext(StoresContext);
  if (!stores) throw new Error('useStores requires a StoresContext provider');
  return stores;
}

export function useActions(): Actions {
  return useStores().actions;
}

export function useDataState<Selected>(select: (state: DataState) => Selected): Selected {
  return useStore(useStores().data, select);
}

export function useSpinState<Selected>(select: (state: SpinState) => Selected): Selected {
  return useStore(useStores().spin, select);
}

export function useWheel(wheelId: string | null): Wheel | undefined {
  return useDataState(({ wheels }) => (wheelId === null ? undefined : wheels[wheelId]));
}

export function useSettings(): Settings {
  return useDataState(({ settings }) => settings);
}
