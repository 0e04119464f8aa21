import { useEffect, useEffectEvent } from 'react';
import { useStore } from 'zustand';

import type { EditorStore, FieldRequest } from './editorStore';

/**
 * Calls `onRequest` once for each request that `matches`. A request waits in the store until its
 * field has mounted, as a new row or a row on another tab has not.
 */
export function useFieldRequest(
  store: EditorStore,
  matches: (request: FieldRequest) => boolean,
  onRequest: (request: FieldRequest) => void,
): void {
  const request = useStore(store, ({ fieldRequest }) =>
    fieldRequest && matches(fieldRequest) ? fieldRequest : null,
  );
  const handleRequest = useEffectEvent(onRequest);
  useEffect(() => {
    if (!request) return;
    store.setState({ fieldRequest: null });
    handleRequest(request);
  }, [store, request]);
}
