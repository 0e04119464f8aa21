export { LockBanner } from './LockBanner';
export { LockCountdown } from './LockCountdown';
export { LockProvider, useRequestGrant, useToggleLock } from './LockProvider';
export { useCountdownLabel } from './useCountdown';
