import { AccessibilityInfo } from 'react-native';

import type { FocusService } from '../FocusService';

export const focusService: FocusService = {
  moveFocus: (view) => AccessibilityInfo.sendAccessibilityEvent(view, 'focus'),
};
