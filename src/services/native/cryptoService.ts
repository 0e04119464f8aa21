import { CryptoDigestAlgorithm, digestStringAsync, getRandomValues, randomUUID } from 'expo-crypto';

import type { CryptoService } from '../CryptoService';

export const cryptoService: CryptoService = {
  random: {
    // getRandomValues is always native. getRandomBytes uses Math.random in development builds.
    getUint32: () => new DataView(getRandomValues(new Uint8Array(4)).buffer).getUint32(0),
  },
  createId: randomUUID,
  hashText: (text) => digestStringAsync(CryptoDigestAlgorithm.SHA256, text),
};
