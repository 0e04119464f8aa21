import type { ComponentType } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

/** `blocked` means that only the system settings can grant the permission. */
export type CameraPermission = 'granted' | 'denied' | 'blocked';

export interface ScannerViewProps {
  /** Fires repeatedly while a QR code is in view. */
  onScan(text: string): void;
  /** The camera could not start. */
  onError(): void;
  style?: StyleProp<ViewStyle>;
}

export interface PickOptions {
  /** The user picks one image and crops it, because ML Kit reads at most 10 codes from an image. */
  allowsCropping: boolean;
}

export interface QrScannerService {
  requestCameraPermission(): Promise<CameraPermission>;
  ScannerView: ComponentType<ScannerViewProps>;
  /**
   * Returns the text of every QR code in the images that the user picks, or null on cancel.
   * Rejects if an image cannot be read, and on Android devices without Google Play.
   */
  scanPickedImages(options: PickOptions): Promise<string[] | null>;
}
