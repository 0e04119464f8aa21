import { useEffect, useEffectEvent, useRef, type ReactNode } from 'react';
import { View } from 'react-native';

import type { QrScannerService, ScannerViewProps } from '../../src/services/QrScannerService';
import { decodeQrCodes } from './decodeQrCodes';

const SCAN_INTERVAL_MS = 200;
const VIDEO_STYLE = { width: '100%', height: '100%', objectFit: 'cover' } as const;

function scanImage(image: CanvasImageSource, width: number, height: number): string[] {
  const context = new OffscreenCanvas(width, height).getContext('2d')!;
  context.drawImage(image, 0, 0);
  return decodeQrCodes(context.getImageData(0, 0, width, height));
}

function openCamera(): Promise<MediaStream> {
  return navigator.mediaDevices.getUserMedia({ video: { facingMode: 'environment', width: 1280 } });
}

function closeCamera(stream: MediaStream): void {
  stream.getTracks().forEach((track) => track.stop());
}

function pickFiles(): Promise<File[] | null> {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    accept: 'image/*',
    multiple: true,
  });
  return new Promise((resolve) => {
    input.addEventListener('change', () => resolve(Array.from(input.files ?? [])));
    input.addEventListener('cancel', () => resolve(null));
    input.click();
  });
}

function ScannerView({ onScan, onError, style }: ScannerViewProps): ReactNode {
  const videoRef = useRef<HTMLVideoElement>(null);
  const reportScan = useEffectEvent(onScan);
  const reportError = useEffectEvent(onError);

  useEffect(() => {
    const video = videoRef.current!;
    const camera = openCamera();
    camera.then(
      (stream) => (video.srcObject = stream),
      () => reportError(),
    );
    const timer = setInterval(() => {
      if (video.videoWidth === 0) return;
      scanImage(video, video.videoWidth, video.videoHeight).forEach((text) => reportScan(text));
    }, SCAN_INTERVAL_MS);
    return () => {
      clearInterval(timer);
      camera.then(closeCamera, () => {});
    };
  }, []);

  return (
    <View style={style}>
      <video ref={videoRef} aria-hidden autoPlay muted playsInline style={VIDEO_STYLE} />
    </View>
  );
}

/** Stands in for the phone's scanner with the webcam, a file input and jsQR. It cannot crop. */
export const browserQrScannerService: QrScannerService = {
  ScannerView,

  requestCameraPermission: () =>
    openCamera()
      .then(closeCamera)
      .then(
        () => 'granted',
        () => 'denied',
      ),

  async scanPickedImages() {
    const files = await pickFiles();
    if (!files) return null;
    const images = await Promise.all(files.map((file) => createImageBitmap(file)));
    return images.flatMap((image) => scanImage(image, image.width, image.height));
  },
};
