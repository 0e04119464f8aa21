import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';

import { App } from './src/App';
import { createCastService } from './src/services/native/castService';
import { cryptoService } from './src/services/native/cryptoService';
import { createFeedbackService } from './src/services/native/feedbackService';
import { focusService } from './src/services/native/focusService';
import { createHttpShareService } from './src/services/native/httpShareService';
import { orientationService } from './src/services/native/orientationService';
import { qrScannerService } from './src/services/native/qrScannerService';
import { shareSheetService } from './src/services/native/shareSheetService';
import type { Services } from './src/services/Services';

const shareUrl = process.env.EXPO_PUBLIC_SHARE_URL;

const services: Services = {
  storage: AsyncStorage,
  crypto: cryptoService,
  feedback: createFeedbackService(),
  share: shareUrl ? createHttpShareService(shareUrl) : null,
  shareSheet: shareSheetService,
  qrScanner: qrScannerService,
  cast: createCastService(),
  orientation: orientationService,
  focus: focusService,
};

void preventAutoHideAsync();
registerRootComponent(() => createElement(App, { services }));
