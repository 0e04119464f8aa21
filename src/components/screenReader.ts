import {
  AccessibilityInfo,
  Platform,
  type GestureResponderEvent,
  type HostInstance,
} from 'react-native';

/** React Native cannot report the screen reader's focus. The last pressed control stands for it. */
let lastPressedControl: HostInstance | null = null;

export function recordPressedControl(event: GestureResponderEvent | undefined): void {
  lastPressedControl = event?.currentTarget ?? null;
}

export function getLastPressedControl(): HostInstance | null {
  return lastPressedControl;
}

/** VoiceOver cuts a normal announcement short when its focused control unmounts. */
export function announceWithPriority(message: string): void {
  if (Platform.OS === 'ios') {
    AccessibilityInfo.announceForAccessibilityWithOptions(message, { priority: 'high' });
  } else {
    AccessibilityInfo.announceForAccessibility(message);
  }
}
