import { setStringAsync } from 'expo-clipboard';

import { useToast } from '../../../components';
import { useRunAction } from '../../errors';

/** Returns a function that copies `text` and shows `confirmation` in a toast. */
export function useCopyText(): (text: string, confirmation: string) => void {
  const runAction = useRunAction();
  const showToast = useToast();
  return (text, confirmation) =>
    void runAction(async () => {
      await setStringAsync(text);
      showToast({ message: confirmation });
    });
}
