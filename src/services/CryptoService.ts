import type { RandomSource } from '../domain/random';

export interface CryptoService {
  random: RandomSource;
  /** Returns a version 4 UUID. */
  createId(): string;
  /** Returns the SHA-256 digest of `text` in hexadecimal. */
  hashText(text: string): Promise<string>;
}
