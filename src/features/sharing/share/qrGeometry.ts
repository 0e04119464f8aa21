import { create as createQrCode } from 'qrcode';

export const QR_LEVEL = 'M';
export const QR_BACKGROUND = '#FFFFFF';
const QUIET_ZONE_MODULES = 4;

/**
 * Returns the largest symbol size that leaves the quiet zone inside `cardSize` and gives each
 * module a whole number of pixels, which keeps its edges sharp.
 */
export function computeSymbolSize(text: string, cardSize: number, pixelRatio: number): number {
  // A fixed mask skips the slow search for the best one, which does not affect the size.
  const { size } = createQrCode(text, { errorCorrectionLevel: QR_LEVEL, maskPattern: 0 }).modules;
  const modulePixels = Math.floor((cardSize * pixelRatio) / (size + 2 * QUIET_ZONE_MODULES));
  return (size * modulePixels) / pixelRatio;
}
