import type { LockGrant } from '../../data';
import type { Wheel } from '../../domain/wheel';
import { useRequestGrant } from '../lock';

/** Returns a function that asks for each wheel's grant in turn. It resolves to null on a refusal. */
export function useRequestGrants(): (
  wheels: readonly Wheel[],
  actionLabel: string,
) => Promise<LockGrant[] | null> {
  const requestGrant = useRequestGrant();
  return async (wheels, actionLabel) => {
    const grants: LockGrant[] = [];
    for (const { id } of wheels) {
      const grant = await requestGrant(id, actionLabel);
      if (!grant) return null;
      grants.push(grant);
    }
    return grants;
  };
}
