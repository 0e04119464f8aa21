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
    // Android runs a frame's view commands before it mounts that frame's views, so an immediate
    // focus() or scrollTo() would reach a detached input and the old content height. The first
    // frame can start before this commit is queued; the second follows its mount.
    let frameId = requestAnimationFrame(() => {
      frameId = requestAnimationFrame(() => {
        store.setState({ fieldRequest: null });
        handleRequest(request);
      });
    });
    return () => cancelAnimationFrame(frameId);
  }, [store, request]);
}
