import { colord, extend } from 'colord';
import a11yPlugin from 'colord/plugins/a11y';
import mixPlugin from 'colord/plugins/mix';

extend([a11yPlugin, mixPlugin]);

export function applyAlpha(color: string, alpha: number): string {
  return colord(color).alpha(alpha).toRgbString();
}

/** Returns `base` at `ratio` 0 and `other` at `ratio` 1. */
export function mixColors(base: string, other: string, ratio: number): string {
  return colord(base).mix(other, ratio).toHex();
}

/** Returns the WCAG contrast ratio, from 1 to 21. */
export function computeContrast(first: string, second: string): number {
  return colord(first).contrast(second);
}

/** Returns black or white. One of the two reaches a contrast of 4.5 on every color. */
export function getLabelColor(background: string): string {
  const isWhiteClearer =
    computeContrast(background, '#FFFFFF') >= computeContrast(background, '#000000');
  return isWhiteClearer ? '#FFFFFF' : '#000000';
}
