import type { ReactNode } from 'react';

import {
  Banner,
  BottomSheet,
  Button,
  COMPACT_FONT_SCALE,
  ListGroup,
  ListRow,
  Text,
} from '../../components';
import { useDataState } from '../../data';
import { useToggleLock } from '../lock';

interface LockedWheelsSheetProps {
  visible: boolean;
  onClose(): void;
  /** Offered once no wheel is locked. */
  onContinue(): void;
}

interface LockedWheelListProps extends Pick<LockedWheelsSheetProps, 'onContinue'> {
  onUnlock(wheelId: string): void;
}

/** Mounted only while the sheet is open, so that a spin does not render Settings. */
function LockedWheelList({ onUnlock, onContinue }: LockedWheelListProps): ReactNode {
  const wheels = useDataState((state) => state.wheels);
  const lockedWheels = Object.values(wheels).filter(({ locked }) => locked);

  if (lockedWheels.length === 0) {
    return (
      <>
        <Banner icon="lock-open-variant" title="Every wheel is unlocked" />
        <Button variant="primary" label="Continue" onPress={onContinue} />
      </>
    );
  }
  return (
    <ListGroup>
      {lockedWheels.map(({ id, name }) => (
        <ListRow
          key={id}
          icon="lock"
          label={name}
          aria-label={`${name}, Unlock`}
          accessory={
            <Text variant="captionStrong" tone="accent" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
              Unlock
            </Text>
          }
          onPress={() => onUnlock(id)}
        />
      ))}
    </ListGroup>
  );
}

export function LockedWheelsSheet({
  visible,
  onClose,
  onContinue,
}: LockedWheelsSheetProps): ReactNode {
  const toggleLock = useToggleLock();
  return (
    <BottomSheet
      visible={visible}
      title="Unlock your wheels first"
      subtitle="Data can't be cleared while a wheel is locked."
      onClose={onClose}
    >
      <LockedWheelList onUnlock={(wheelId) => void toggleLock(wheelId)} onContinue={onContinue} />
    </BottomSheet>
  );
}
