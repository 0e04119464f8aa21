import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { useServices } from '../../../services/Services';
import { createImportSession, type ImportSession } from './importSession';

/** Each new `link` object is opened, so the same link can arrive twice. */
export function useImport(link: { input: string } | undefined): ImportSession {
  const { share, qrScanner } = useServices();
  const [store] = useState(() => createImportSession(share, qrScanner));
  useEffect(() => {
    if (link) store.getState().openLink(link.input);
  }, [store, link]);
  return useStore(store);
}
