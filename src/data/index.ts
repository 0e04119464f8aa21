export { createStores, type Actions, type Stores } from './createStores';
export { ActionError, type ActionErrorCode } from './errors';
export {
  StoresContext,
  useActions,
  useDataState,
  useSettings,
  useSpinState,
  useStores,
  useWheel,
} from './hooks';
export type { LockGrant } from './lockGuard';
export type { HistoryBatch, HistoryWheel } from './repositories/historyRepository';
export type { LoadProblems, SpinState } from './state';
