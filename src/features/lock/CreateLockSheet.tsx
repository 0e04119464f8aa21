import { useState, type ReactNode } from 'react';

import { BottomSheet, Button, useToast } from '../../components';
import { useActions } from '../../data';
import { PIN_LENGTH } from '../../domain/lock';
import { useRunAction } from '../errors';
import { PinEntry, type PinStatus } from './PinEntry';
import type { PromptProps } from './promptProps';

const STATUSES = {
  choose: {
    title: `Choose a ${PIN_LENGTH}-digit PIN`,
    detail: "Changes will need it. Spins won't.",
  },
  repeat: { title: 'Enter it again', detail: 'Repeat the same digits to confirm.' },
  mismatch: { title: "The PINs didn't match", detail: 'Choose a PIN again.', isError: true },
} satisfies Record<string, PinStatus>;

type Step = { name: 'choose' | 'mismatch' } | { name: 'repeat'; firstPin: string };

/** Locks a wheel, with a PIN entered twice or without one. */
export function CreateLockSheet({ wheel, actionLabel, visible, onClose }: PromptProps): ReactNode {
  const actions = useActions();
  const runAction = useRunAction();
  const showToast = useToast();
  const [step, setStep] = useState<Step>({ name: 'choose' });
  const [restartCount, setRestartCount] = useState(0);
  const [isSaving, setIsSaving] = useState(false);

  async function lockWheel(pin: string | null): Promise<void> {
    setIsSaving(true);
    await runAction(async () => {
      await actions.lockWheel(wheel.id, pin);
      onClose(null);
      showToast({ icon: 'lock', message: 'Wheel locked' });
    });
    setIsSaving(false);
  }

  async function submitPin(pin: string): Promise<boolean> {
    if (step.name !== 'repeat') {
      setStep({ name: 'repeat', firstPin: pin });
    } else if (pin === step.firstPin) {
      await lockWheel(pin);
    } else {
      setStep({ name: 'mismatch' });
      return false;
    }
    return true;
  }

  function restartEntry(): void {
    setStep({ name: 'choose' });
    setRestartCount(restartCount + 1);
  }

  return (
    <BottomSheet
      visible={visible}
      title={actionLabel}
      subtitle={wheel.name}
      onClose={() => onClose(null)}
    >
      <PinEntry
        key={restartCount}
        icon="lock-plus"
        status={STATUSES[step.name]}
        onSubmit={submitPin}
      >
        {step.name === 'repeat' ? (
          <Button size="small" label="Start over" onPress={restartEntry} />
        ) : (
          <Button
            size="small"
            label="Lock without a PIN"
            isBusy={isSaving}
            onPress={() => void lockWheel(null)}
          />
        )}
      </PinEntry>
    </BottomSheet>
  );
}
