export { ErrorBoundary } from './ErrorBoundary';
export { StorageBanner } from './StorageBanner';
export { useRunAction } from './useRunAction';
