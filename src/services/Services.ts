import { createContext, useContext } from 'react';

import type { CastService } from './CastService';
import type { CryptoService } from './CryptoService';
import type { FeedbackService } from './FeedbackService';
import type { FocusService } from './FocusService';
import type { KeyValueStorage } from './KeyValueStorage';
import type { OrientationService } from './OrientationService';
import type { QrScannerService } from './QrScannerService';
import type { ShareService } from './ShareService';
import type { ShareSheetService } from './ShareSheetService';

/** Everything that an entry point passes to `App`. */
export interface Services {
  storage: KeyValueStorage;
  crypto: CryptoService;
  feedback: FeedbackService;
  /** Null in a build that has no share URL. */
  share: ShareService | null;
  shareSheet: ShareSheetService;
  qrScanner: QrScannerService;
  cast: CastService;
  orientation: OrientationService;
  focus: FocusService;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = useContext(ServicesContext);
  if (!services) throw new Error('useServices requires a ServicesContext provider');
  return services;
}
