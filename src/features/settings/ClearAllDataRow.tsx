import { useState, type ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { ListRow, useConfirm, useToast } from '../../components';
import { useStores } from '../../data';
import { formatCount } from '../../domain/text';
import { useTheme } from '../../theme';
import { useRunAction } from '../errors';
import { LockedWheelsSheet } from './LockedWheelsSheet';

export function ClearAllDataRow(): ReactNode {
  const { data, actions } = useStores();
  const { colors } = useTheme();
  const runAction = useRunAction();
  const confirm = useConfirm();
  const showToast = useToast();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [isClearing, setIsClearing] = useState(false);

  async function clearAllData(): Promise<void> {
    setIsClearing(true);
    await actions.clearAllData().finally(() => setIsClearing(false));
    showToast({ message: 'All data cleared' });
  }

  async function requestClear(): Promise<void> {
    const wheels = Object.values(data.getState().wheels);
    const hasLockedWheel = wheels.some(({ locked }) => locked);
    setIsSheetOpen(hasLockedWheel);
    if (hasLockedWheel) return;

    const wheelsText = wheels.length > 0 ? `${formatCount(wheels.length, 'wheel')}, ` : '';
    const isConfirmed = await confirm({
      title: 'Clear all data?',
      message: `This deletes ${wheelsText}the whole history and your settings from this device. It can't be undone.`,
      confirmLabel: 'Delete everything',
      isDestructive: true,
    });
    if (isConfirmed) await runAction(clearAllData);
  }

  return (
    <>
      <ListRow
        isDestructive
        icon="trash-can-outline"
        label="Clear all data"
        description="Wheels, history and settings"
        disabled={isClearing}
        accessory={isClearing ? <ActivityIndicator aria-hidden color={colors.danger} /> : undefined}
        onPress={() => void requestClear()}
      />
      <LockedWheelsSheet
        visible={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        onContinue={() => void requestClear()}
      />
    </>
  );
}
