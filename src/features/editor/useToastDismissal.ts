import { useEffect } from 'react';

import { useToast } from '../../components';
import type { EditorStore } from './editorStore';

/**
 * Removes the toast at the next change to the draft, and when the Editor closes. Undo restores a
 * whole draft and Retry saves one, so neither may outlive the draft that it was offered for.
 */
export function useToastDismissal(store: EditorStore): void {
  const showToast = useToast();
  useEffect(() => {
    const unsubscribe = store.subscribe((state, previousState) => {
      if (state.draft !== previousState.draft) showToast(null);
    });
    return () => {
      unsubscribe();
      showToast(null);
    };
  }, [store, showToast]);
}
