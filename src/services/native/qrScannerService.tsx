import { Camera, CameraView, scanFromURLAsync, type BarcodeScanningResult } from 'expo-camera';
import { launchImageLibraryAsync } from 'expo-image-picker';
import type { ReactNode } from 'react';

import type { QrScannerService, ScannerViewProps } from '../QrScannerService';

/** On Android, `data` is a display value that may omit content, and `raw` is the exact text. */
function getText({ raw, data }: BarcodeScanningResult): string {
  return raw ?? data ?? '';
}

function ScannerView({ onScan, onError, style }: ScannerViewProps): ReactNode {
  return (
    <CameraView
      style={style}
      barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
      onBarcodeScanned={(result) => onScan(getText(result))}
      onMountError={onError}
    />
  );
}

export const qrScannerService: QrScannerService = {
  ScannerView,

  async requestCameraPermission() {
    const { granted, canAskAgain } = await Camera.requestCameraPermissionsAsync();
    if (granted) return 'granted';
    return canAskAgain ? 'denied' : 'blocked';
  },

  async scanPickedImages({ allowsCropping }) {
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: 'images',
      allowsEditing: allowsCropping,
      allowsMultipleSelection: !allowsCropping,
    });
    if (!assets) return null;
    const texts: string[] = [];
    // One at a time, because each scan holds a full-size bitmap.
    for (const { uri } of assets) texts.push(...(await scanFromURLAsync(uri, ['qr'])).map(getText));
    return texts;
  },
};
