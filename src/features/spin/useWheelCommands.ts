import type { IconName } from '../../components';
import { useActions } from '../../data';
import type { Wheel } from '../../domain/wheel';
import { useToggleLock } from '../lock';
import { usePoolActions } from './pool/usePoolActions';
import { useSpinView } from './useSpinView';

/** The screens that a wheel's Spin screen leads to. */
export type WheelDestination = 'Editor' | 'WheelHistory' | 'Share' | 'Presenter' | 'Fairness';

interface WheelCommand {
  label: string;
  icon: IconName;
  disabled: boolean;
  onPress(): void;
}

export type WheelCommands = Record<
  'edit' | 'history' | 'share' | 'present' | 'explain' | 'lock' | 'reset',
  WheelCommand
>;

/** The secondary actions of the Spin screen and the Cast remote. */
export function useWheelCommands(
  wheel: Wheel,
  onOpen: (destination: WheelDestination) => void,
): WheelCommands {
  const { dismissWinner } = useActions();
  const toggleLock = useToggleLock();
  const { canReset, resetPool } = usePoolActions(wheel);
  const disabled = useSpinView(wheel).phase === 'spinning';

  function createLink(label: string, icon: IconName, destination: WheelDestination): WheelCommand {
    const onPress = (): void => {
      dismissWinner();
      onOpen(destination);
    };
    return { label, icon, disabled, onPress };
  }

  return {
    edit: createLink('Edit', 'pencil-outline', 'Editor'),
    history: createLink('History', 'history', 'WheelHistory'),
    share: createLink('Share', 'share-variant-outline', 'Share'),
    explain: createLink('How the draw works', 'shield-check-outline', 'Fairness'),
    // A running spin or an open reveal carries over to Presenter.
    present: {
      label: 'Presenter',
      icon: 'presentation',
      disabled: false,
      onPress: () => onOpen('Presenter'),
    },
    lock: {
      label: wheel.locked ? 'Unlock' : 'Lock',
      icon: wheel.locked ? 'lock' : 'lock-open-variant-outline',
      disabled,
      onPress: () => toggleLock(wheel.id),
    },
    reset: {
      label: 'Reset pool',
      icon: 'autorenew',
      disabled: disabled || !canReset,
      onPress: resetPool,
    },
  };
}
