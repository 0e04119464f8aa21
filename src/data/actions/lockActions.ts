import {
  areOddsProtected,
  FORGOT_PIN_DELAY_MS,
  getPinDelayMs,
  isLockExpired,
  isValidPin,
  PIN_LENGTH,
  recordCorrectPin,
  recordWrongPin,
  UNLOCKED_STATE,
} from '../../domain/lock';
import { createSharePayload, type SharePayload } from '../../domain/sharePayload';
import type { ActionContext } from '../actionContext';
import type { LockGrant } from '../lockGuard';

/** After a refusal, the wheel's `failedPinCount` and `pinRetryAt` give the details. */
type PinResult = { status: 'granted'; grant: LockGrant } | { status: 'wrongPin' | 'delayed' };

export interface LockActions {
  /** A null `pin` locks without one. Refused for a wheel that is already locked. */
  lockWheel(wheelId: string, pin: string | null): Promise<void>;
  /** Issues a grant for one action. `pin` is ignored for a wheel that has none. */
  verifyPin(wheelId: string, pin: string | null): Promise<PinResult>;
  unlockWheel(wheelId: string, grant?: LockGrant): Promise<void>;
  /** Starts the "Forgot PIN" countdown, unless it is running. */
  startLockCountdown(wheelId: string): Promise<void>;
  releaseExpiredLocks(): Promise<void>;
  /** Needs a grant only while the wheel's odds are protected. */
  exportSharePayload(wheelId: string, grant?: LockGrant): Promise<SharePayload>;
}

export function createLockActions(context: ActionContext): LockActions {
  const { crypto, lockGuard, wheels, runChange, runProtectedChange } = context;

  function hashPin(pin: string | null, salt: string | null): Promise<string> {
    return crypto.hashText(`${salt}:${pin}`);
  }

  return {
    lockWheel: (wheelId, pin) =>
      runProtectedChange(wheelId, undefined, async (wheel) => {
        if (pin !== null && !isValidPin(pin))
          throw new RangeError(`pin must be ${PIN_LENGTH} digits`);
        const lockPinSalt = pin === null ? null : crypto.createId();
        const lockPinHash = pin === null ? null : await hashPin(pin, lockPinSalt);
        lockGuard.revokeGrant(wheelId);
        await wheels.write({ ...wheel, ...UNLOCKED_STATE, locked: true, lockPinHash, lockPinSalt });
      }),

    verifyPin: (wheelId, pin) =>
      runChange(async (): Promise<PinResult> => {
        const wheel = wheels.get(wheelId);
        if (wheel.lockPinHash !== null) {
          if (getPinDelayMs(wheel, Date.now()) > 0) return { status: 'delayed' };
          const isCorrect = (await hashPin(pin, wheel.lockPinSalt)) === wheel.lockPinHash;
          await wheels.write(
            isCorrect ? recordCorrectPin(wheel) : recordWrongPin(wheel, Date.now()),
          );
          if (!isCorrect) return { status: 'wrongPin' };
        }
        return { status: 'granted', grant: lockGuard.issueGrant(wheel) };
      }),

    unlockWheel: (wheelId, grant) =>
      runProtectedChange(wheelId, grant, (wheel) => wheels.write({ ...wheel, ...UNLOCKED_STATE })),

    startLockCountdown: (wheelId) =>
      runChange(async () => {
        const wheel = wheels.get(wheelId);
        if (!wheel.locked || wheel.lockExpiresAt !== null) return;
        const lockExpiresAt = new Date(Date.now() + FORGOT_PIN_DELAY_MS).toISOString();
        await wheels.write({ ...wheel, lockExpiresAt });
      }),

    releaseExpiredLocks: () =>
      runChange(async () => {
        const expiredWheels = wheels.list().filter((wheel) => isLockExpired(wheel, Date.now()));
        for (const wheel of expiredWheels) await wheels.write({ ...wheel, ...UNLOCKED_STATE });
      }),

    async exportSharePayload(wheelId, grant) {
      const wheel = wheels.get(wheelId);
      return lockGuard.runAuthorized([wheel].filter(areOddsProtected), [grant], async () =>
        createSharePayload(wheel),
      );
    },
  };
}
