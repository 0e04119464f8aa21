import { randomInt } from 'node:crypto';

import { shortCodeSchema } from '../../src/domain/sharePayload';

const BASE32_ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ234567';
const CODE_LENGTH = 8;

/** Returns a code with 40 cryptographically random bits. */
export function generateShortCode(): string {
  return Array.from(
    { length: CODE_LENGTH },
    () => BASE32_ALPHABET[randomInt(BASE32_ALPHABET.length)],
  ).join('');
}

/** Accepts a code as typed into a URL: any case, punctuation, and 0, 1 and 8 for O, I and B. */
export function parseShortCode(text: string): string | null {
  const code = text
    .toUpperCase()
    .replace(/[\s\p{P}]/gu, '')
    .replaceAll('0', 'O')
    .replaceAll('1', 'I')
    .replaceAll('8', 'B');
  return shortCodeSchema.safeParse(code).data ?? null;
}
