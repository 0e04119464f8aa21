import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';

import { App } from '../src/App';
import { cryptoService } from '../src/services/native/cryptoService';
import { createFeedbackService } from '../src/services/native/feedbackService';
import { focusService } from '../src/services/native/focusService';
import { orientationService } from '../src/services/native/orientationService';
import { qrScannerService } from '../src/services/native/qrScannerService';
import { shareSheetService } from '../src/services/native/shareSheetService';
import type { Services } from '../src/services/Services';
import { browserFocusService } from './browser/focusService';
import { browserOrientationService } from './browser/orientationService';
import { browserQrScannerService } from './browser/qrScannerService';
import { browserShareSheetService } from './browser/shareSheetService';
import { createFakeCastService } from './cast/createFakeCastService';
import { createFaultyStorage } from './createFaultyStorage';
import { DevPanel } from './panel/DevPanel';
import { createFakeShareService } from './share/createFakeShareService';

const isBrowser = Platform.OS === 'web';

const standIns = {
  storage: createFaultyStorage(AsyncStorage),
  share: createFakeShareService(),
  cast: createFakeCastService(),
};

const services: Services = {
  ...standIns,
  crypto: cryptoService,
  feedback: createFeedbackService(),
  shareSheet: isBrowser ? browserShareSheetService : shareSheetService,
  qrScanner: isBrowser ? browserQrScannerService : qrScannerService,
  orientation: isBrowser ? browserOrientationService : orientationService,
  focus: isBrowser ? browserFocusService : focusService,
};

function DevApp(): ReactNode {
  return (
    <App services={services}>
      <DevPanel {...standIns} />
    </App>
  );
}

registerRootComponent(DevApp);
