import { createContext, useCallback, useContext, useRef, useState, type ReactNode } from 'react';

import { useToast } from '../../components';
import { useStores, type LockGrant } from '../../data';
import { useRunAction } from '../errors';
import { LockPrompt, type LockRequest } from './LockPrompt';
import { useLockExpiry } from './useLockExpiry';

interface Prompt {
  id: number;
  request: LockRequest;
  visible: boolean;
  onClose(grant: LockGrant | null): void;
}

type OpenPrompt = (request: LockRequest) => Promise<LockGrant | null>;

const PromptContext = createContext<OpenPrompt | null>(null);

/** Hosts the PIN prompt, and releases locks whose countdown has ended. */
export function LockProvider({ children }: { children: ReactNode }): ReactNode {
  // A closed prompt stays in state, so that its content remains during the closing transition.
  const [prompt, setPrompt] = useState<Prompt | null>(null);
  const latestPromptRef = useRef<Prompt>(null);
  useLockExpiry();

  const openPrompt = useCallback<OpenPrompt>(
    (request) =>
      new Promise((resolve) => {
        latestPromptRef.current?.onClose(null);
        const id = (latestPromptRef.current?.id ?? 0) + 1;
        function closePrompt(grant: LockGrant | null): void {
          setPrompt((current) => (current?.id === id ? { ...current, visible: false } : current));
          resolve(grant);
        }
        latestPromptRef.current = { id, request, visible: true, onClose: closePrompt };
        setPrompt(latestPromptRef.current);
      }),
    [],
  );

  return (
    <PromptContext value={openPrompt}>
      {children}
      {prompt && (
        // The key gives each request an empty keypad in a new, topmost layer.
        <LockPrompt
          key={prompt.id}
          request={prompt.request}
          visible={prompt.visible}
          onClose={prompt.onClose}
        />
      )}
    </PromptContext>
  );
}

function useOpenPrompt(): OpenPrompt {
  const openPrompt = useContext(PromptContext);
  if (!openPrompt) throw new Error('useOpenPrompt requires a LockProvider');
  return openPrompt;
}

/**
 * Returns a function that resolves to a grant for one action on the wheel, or to null if the user
 * cancels. `actionLabel` is the action as a button would name it, such as "Reset pool".
 */
export function useRequestGrant(): (
  wheelId: string,
  actionLabel: string,
) => Promise<LockGrant | null> {
  const { data } = useStores();
  const openPrompt = useOpenPrompt();
  return useCallback(
    async (wheelId, actionLabel) => {
      const wheel = data.getState().wheels[wheelId];
      // The store checks a grant only for a locked wheel.
      if (!wheel?.locked) return { wheelId };
      const type = wheel.lockPinHash === null ? 'confirm' : 'enterPin';
      return openPrompt({ type, wheelId, actionLabel });
    },
    [data, openPrompt],
  );
}

/** Returns a function that guides the user through locking or unlocking the wheel. */
export function useToggleLock(): (wheelId: string) => Promise<void> {
  const { data, actions } = useStores();
  const openPrompt = useOpenPrompt();
  const requestGrant = useRequestGrant();
  const runAction = useRunAction();
  const showToast = useToast();
  return useCallback(
    async (wheelId) => {
      if (!data.getState().wheels[wheelId]?.locked) {
        await openPrompt({ type: 'createLock', wheelId, actionLabel: 'Lock wheel' });
        return;
      }
      const grant = await requestGrant(wheelId, 'Unlock');
      if (!grant) return;
      await runAction(async () => {
        await actions.unlockWheel(wheelId, grant);
        showToast({ icon: 'lock-open-variant', message: 'Wheel unlocked' });
      });
    },
    [data, actions, openPrompt, requestGrant, runAction, showToast],
  );
}
