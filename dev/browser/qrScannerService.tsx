import type { QrScannerService } from '../../src/services/QrScannerService';

export const browserQrScannerService: QrScannerService = {
  requestCameraPermission: async () => 'denied',
  ScannerView: () => null,
  scanPickedImages: async () => null,
};
