import { useState, type ReactNode } from 'react';

import {
  BottomSheet,
  Button,
  COMPACT_FONT_SCALE,
  Text,
  useConfirm,
  useToast,
} from '../../components';
import { useActions } from '../../data';
import { MAX_PIN_ATTEMPTS } from '../../domain/lock';
import { formatCount } from '../../domain/text';
import { useRunAction } from '../errors';
import { PinEntry, type PinStatus } from './PinEntry';
import type { PromptProps } from './promptProps';
import { useCountdownLabel, usePinDelaySeconds } from './useCountdown';

function getPinStatus(
  failedPinCount: number,
  delaySeconds: number,
  hasRejectedPin: boolean,
): PinStatus {
  if (delaySeconds > 0) {
    return {
      title: 'Too many wrong PINs',
      detail: `Try again in ${formatCount(delaySeconds, 'second')}.`,
      isError: true,
    };
  }
  if (failedPinCount === 0) return { title: 'Enter the PIN', detail: 'This wheel is locked.' };
  const attempts = formatCount(MAX_PIN_ATTEMPTS - failedPinCount, 'attempt');
  return {
    title: hasRejectedPin ? 'Wrong PIN' : 'Enter the PIN',
    detail: `${attempts} left before a short wait.`,
    isError: hasRejectedPin,
  };
}

/** The prompt of a lock with a PIN. */
export function EnterPinSheet({ wheel, actionLabel, visible, onClose }: PromptProps): ReactNode {
  const actions = useActions();
  const runAction = useRunAction();
  const confirm = useConfirm();
  const showToast = useToast();
  const [hasRejectedPin, setHasRejectedPin] = useState(false);
  const delaySeconds = usePinDelaySeconds(wheel);
  const countdownLabel = useCountdownLabel(wheel);

  async function submitPin(pin: string): Promise<boolean> {
    let isGranted = false;
    await runAction(async () => {
      const result = await actions.verifyPin(wheel.id, pin);
      isGranted = result.status === 'granted';
      setHasRejectedPin(!isGranted);
      if (result.status === 'granted') onClose(result.grant);
    });
    return isGranted;
  }

  async function startCountdown(): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Unlock in one hour?',
      message: `“${wheel.name}” will show a countdown, then unlock by itself. Entering the PIN cancels the countdown.`,
      confirmLabel: 'Start countdown',
    });
    if (!isConfirmed) return;
    await runAction(async () => {
      await actions.startLockCountdown(wheel.id);
      onClose(null);
      showToast({ icon: 'lock-clock', message: 'This wheel unlocks in one hour' });
    });
  }

  return (
    <BottomSheet
      visible={visible}
      title={actionLabel}
      subtitle={wheel.name}
      onClose={() => onClose(null)}
    >
      <PinEntry
        icon={delaySeconds > 0 ? 'timer-sand' : 'lock'}
        status={getPinStatus(wheel.failedPinCount, delaySeconds, hasRejectedPin)}
        disabled={delaySeconds > 0}
        onSubmit={submitPin}
      >
        {countdownLabel === null ? (
          <Button
            size="small"
            variant="quiet"
            label="Forgot PIN"
            onPress={() => void startCountdown()}
          />
        ) : (
          <Text variant="caption" tone="muted" centered maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
            {countdownLabel}. The PIN cancels this.
          </Text>
        )}
      </PinEntry>
    </BottomSheet>
  );
}
