import { useNavigation, usePreventRemove } from '@react-navigation/native';

import { useConfirm } from '../../components';

/** Asks before Back, the swipe gesture or Android's back button drops unsaved changes. */
export function useDiscardGuard(hasUnsavedChanges: boolean): void {
  const navigation = useNavigation();
  const confirm = useConfirm();
  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    const isConfirmed = await confirm({
      title: 'Discard changes?',
      message: "Your changes to this wheel haven't been saved.",
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      isDestructive: true,
    });
    if (isConfirmed) navigation.dispatch(data.action);
  });
}
