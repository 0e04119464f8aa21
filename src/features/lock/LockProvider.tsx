import type { ReactNode } from 'react';

import type { LockGrant } from '../../data';

export function LockProvider({ children }: { children: ReactNode }): ReactNode {
  return children;
}

/** Resolves to a grant for one action on the wheel, or to null if the user cancels. */
export function useRequestGrant(): (
  wheelId: string,
  actionLabel: string,
) => Promise<LockGrant | null> {
  return async (wheelId) => ({ wheelId });
}
