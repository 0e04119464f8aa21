import type { Wheel } from '../domain/wheel';
import { ActionError } from './errors';

/** Permission for one action on a locked wheel. Only objects that the guard issued are valid. */
export interface LockGrant {
  readonly wheelId: string;
}

export interface LockGuard {
  issueGrant(wheel: Wheel): LockGrant;
  /**
   * Runs `action` if each locked wheel has a valid grant, and throws `wheelLocked` otherwise.
   * Success uses the grants up. A failure leaves them valid for a retry.
   */
  runAuthorized<Result>(
    wheels: readonly Wheel[],
    grants: readonly (LockGrant | undefined)[],
    action: () => Promise<Result>,
  ): Promise<Result>;
  revokeGrant(wheelId: string): void;
}

export function createLockGuard(): LockGuard {
  const grantsByWheelId = new Map<string, LockGrant>();

  return {
    issueGrant(wheel) {
      const grant = { wheelId: wheel.id };
      if (wheel.locked) grantsByWheelId.set(wheel.id, grant);
      return grant;
    },

    async runAuthorized(wheels, grants, action) {
      const lockedWheels = wheels.filter(({ locked }) => locked);
      for (const { id } of lockedWheels) {
        const validGrant = grantsByWheelId.get(id);
        if (!validGrant || !grants.includes(validGrant)) {
          throw new ActionError(
            'wheelLocked',
            `Wheel ${id} is locked and no valid grant was given`,
          );
        }
      }
      const result = await action();
      lockedWheels.forEach(({ id }) => grantsByWheelId.delete(id));
      return result;
    },

    revokeGrant(wheelId) {
      grantsByWheelId.delete(wheelId);
    },
  };
}
