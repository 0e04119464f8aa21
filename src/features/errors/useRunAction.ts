import { useCallback } from 'react';

import { useToast } from '../../components';
import { ActionError, type ActionErrorCode } from '../../data';

const ERROR_MESSAGES: Record<ActionErrorCode, string> = {
  storageFailed: "Couldn't save. Check your free storage.",
  wheelLocked: 'This wheel is locked.',
  spinRunning: 'Wait for the wheel to stop.',
  wheelMissing: 'This wheel no longer exists.',
  poolEmpty: 'Everyone has been picked — Reset pool',
  lastOptionEnabled: 'Keep at least one option on.',
};

/**
 * Returns a function that runs `action` and shows its failure in a toast. It resolves to whether
 * the action succeeded. Retry runs `action` again, so put the steps that follow success inside it.
 */
export function useRunAction(): (action: () => Promise<unknown>) => Promise<boolean> {
  const showToast = useToast();
  return useCallback(
    async function runAction(action): Promise<boolean> {
      try {
        await action();
        return true;
      } catch (error) {
        const code = error instanceof ActionError ? error.code : null;
        if (code === null) console.error(error);
        const isRetryable = code === null || code === 'storageFailed';
        showToast({
          tone: 'danger',
          message: code === null ? 'Something went wrong.' : ERROR_MESSAGES[code],
          action: isRetryable
            ? { label: 'Retry', onPress: () => void runAction(action) }
            : undefined,
        });
        return false;
      }
    },
    [showToast],
  );
}
