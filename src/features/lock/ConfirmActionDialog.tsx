import type { ReactNode } from 'react';

import { Button, Dialog } from '../../components';
import { useActions } from '../../data';
import { useRunAction } from '../errors';
import type { PromptProps } from './promptProps';

/** The prompt of a lock without a PIN. */
export function ConfirmActionDialog({
  wheel,
  actionLabel,
  visible,
  onClose,
}: PromptProps): ReactNode {
  const actions = useActions();
  const runAction = useRunAction();

  async function authorizeAction(): Promise<void> {
    const result = await actions.verifyPin(wheel.id, null);
    if (result.status === 'granted') onClose(result.grant);
  }

  return (
    <Dialog
      visible={visible}
      title={`${actionLabel}?`}
      message={`“${wheel.name}” is locked without a PIN. Confirm to continue.`}
      onClose={() => onClose(null)}
    >
      <Button
        variant="primary"
        label={actionLabel}
        onPress={() => void runAction(authorizeAction)}
      />
      <Button label="Cancel" onPress={() => onClose(null)} />
    </Dialog>
  );
}
