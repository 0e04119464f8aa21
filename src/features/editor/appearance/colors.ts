import { colord, extend } from 'colord';
import namesPlugin from 'colord/plugins/names';

extend([namesPlugin]);

/** Six to a row: two rows of vivid colors, then pastels, deep tones and greys. */
export const EXTRA_COLORS = [
  ...['#E5383B', '#F77F00', '#FFC300', '#8AC926', '#2B9348', '#12B5A5'],
  ...['#00A8E8', '#2F6BFF', '#6A4CE0', '#A23BD6', '#F0439B', '#9C6644'],
  ...['#FFADAD', '#FFD6A5', '#FFF3B0', '#CAFFBF', '#A0D8FF', '#D7C0FF'],
  ...['#7F1D1D', '#8A4B08', '#14532D', '#0F4C5C', '#1E2A78', '#4C1D6B'],
  ...['#FFFFFF', '#D9DCE3', '#9AA0AC', '#5F6673', '#2F333B', '#000000'],
];

/** Returns upper-case `#RRGGBB` for three or six hex digits with an optional `#`, otherwise null. */
export function parseHexColor(text: string): string | null {
  const digits = /^#?([0-9a-f]{3}|[0-9a-f]{6})$/i.exec(text.normalize('NFKC').replace(/\s/g, ''));
  return digits ? colord(`#${digits[1]}`).toHex().toUpperCase() : null;
}

/** Names a color for screen readers by its closest CSS color. */
export function describeColor(color: string): string {
  return `${colord(color).toName({ closest: true })}, ${color}`;
}
