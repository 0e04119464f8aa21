import { Camera, CameraView, scanFromURLAsync } from 'expo-camera';
import { launchImageLibraryAsync } from 'expo-image-picker';
import type { ReactNode } from 'react';

import type { QrScannerService, ScannerViewProps } from '../QrScannerService';

function ScannerView({ onScan, onError, style }: ScannerViewProps): ReactNode {
  return (
    <CameraView
      style={style}
      barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
      onBarcodeScanned={({ data }) => onScan(data)}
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

  async scanPickedImages() {
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: 'images',
      allowsMultipleSelection: true,
    });
    if (!assets) return null;
    const results = await Promise.all(assets.map(({ uri }) => scanFromURLAsync(uri, ['qr'])));
    return results.flat().map(({ data }) => data);
  },
};
