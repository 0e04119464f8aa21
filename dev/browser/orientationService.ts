import type { OrientationService } from '../../src/services/OrientationService';

/** A browser window has no orientation to lock. */
export const browserOrientationService: OrientationService = {
  lockLandscape: async () => undefined,
  unlock: async () => undefined,
};
