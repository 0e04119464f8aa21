import { lockAsync, OrientationLock, unlockAsync } from 'expo-screen-orientation';

import type { OrientationService } from '../OrientationService';

export const orientationService: OrientationService = {
  lockLandscape: () => lockAsync(OrientationLock.LANDSCAPE),
  unlock: unlockAsync,
};
