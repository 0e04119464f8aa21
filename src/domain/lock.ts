import type { LockState, Wheel } from './wheel';

export const PIN_LENGTH = 4;
export const MAX_PIN_ATTEMPTS = 5;
const PIN_RETRY_DELAY_MS = 30_000;
export const FORGOT_PIN_DELAY_MS = 3_600_000;

export const UNLOCKED_STATE: LockState = {
  locked: false,
  lockPinHash: null,
  lockPinSalt: null,
  failedPinCount: 0,
  pinRetryAt: null,
  lockExpiresAt: null,
};

export function isValidPin(pin: string): boolean {
  return pin.length === PIN_LENGTH && /^[0-9]+$/.test(pin);
}

/** True while the wheel's weights may be shown, shared or exported only after PIN entry. */
export function areOddsProtected(wheel: Pick<Wheel, 'locked' | 'hiddenOdds'>): boolean {
  return wheel.locked && wheel.hiddenOdds;
}

export function isLockExpired({ lockExpiresAt }: LockState, nowMs: number): boolean {
  return lockExpiresAt !== null && Date.parse(lockExpiresAt) <= nowMs;
}

/** Returns the time until the next PIN is checked, or 0 when no delay applies. */
export function getPinDelayMs({ pinRetryAt }: LockState, nowMs: number): number {
  const remainingMs = pinRetryAt === null ? 0 : Date.parse(pinRetryAt) - nowMs;
  // A longer remainder means that the device clock moved back, which must not lock the host out.
  return remainingMs > 0 && remainingMs <= PIN_RETRY_DELAY_MS ? remainingMs : 0;
}

export function recordWrongPin(wheel: Wheel, nowMs: number): Wheel {
  const failedPinCount = wheel.failedPinCount + 1;
  if (failedPinCount < MAX_PIN_ATTEMPTS) return { ...wheel, failedPinCount, pinRetryAt: null };
  const pinRetryAt = new Date(nowMs + PIN_RETRY_DELAY_MS).toISOString();
  return { ...wheel, failedPinCount: 0, pinRetryAt };
}

/** The correct PIN clears the failure count and cancels the "Forgot PIN" countdown. */
export function recordCorrectPin(wheel: Wheel): Wheel {
  return { ...wheel, failedPinCount: 0, pinRetryAt: null, lockExpiresAt: null };
}
