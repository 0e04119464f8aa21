import { useEffect, type ReactNode } from 'react';

import { useWheel } from '../../data';
import { ThemeProvider } from '../../theme';
import { ConfirmActionDialog } from './ConfirmActionDialog';
import { CreateLockSheet } from './CreateLockSheet';
import { EnterPinSheet } from './EnterPinSheet';
import type { PromptProps } from './promptProps';

const PROMPTS = {
  createLock: CreateLockSheet,
  enterPin: EnterPinSheet,
  confirm: ConfirmActionDialog,
};

export interface LockRequest {
  type: keyof typeof PROMPTS;
  wheelId: string;
  actionLabel: string;
}

interface LockPromptProps extends Pick<PromptProps, 'visible' | 'onClose'> {
  request: LockRequest;
}

/** Shows the prompt for `request` in its wheel's theme. */
export function LockPrompt({ request, visible, onClose }: LockPromptProps): ReactNode {
  const wheel = useWheel(request.wheelId);
  // The countdown can release the lock while its PIN is being asked for.
  const isObsolete = visible && (!wheel || (request.type === 'enterPin' && !wheel.locked));
  useEffect(() => {
    if (isObsolete) onClose(null);
  }, [isObsolete, onClose]);

  if (!wheel) return null;
  const Prompt = PROMPTS[request.type];
  return (
    <ThemeProvider themeIndex={wheel.theme}>
      <Prompt wheel={wheel} actionLabel={request.actionLabel} visible={visible} onClose={onClose} />
    </ThemeProvider>
  );
}
