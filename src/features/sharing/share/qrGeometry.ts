import { create as createQrCode } from 'qrcode';

export const QR_LEVEL = 'M';
export const QR_BACKGROUND = '#FFFFFF';
const QUIET_ZONE_MODULES = 4;

/** Returns the modules on a side of the symbol, and the size that leaves its quiet zone on the card. */
export function measureModules(
  text: string,
  cardSize: number,
): { moduleCount: number; moduleSize: number } {
  // A fixed mask skips the slow search for the best one, which does not affect the size.
  const { size } = createQrCode(text, { errorCorrectionLevel: QR_LEVEL, maskPattern: 0 }).modules;
  return { moduleCount: size, moduleSize: cardSize / (size + 2 * QUIET_ZONE_MODULES) };
}
