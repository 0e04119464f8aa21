import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** `aria-live` works only on Android, and someone who aims a camera is not reading the screen. */
export function useAnnouncement(text: string): void {
  useEffect(() => AccessibilityInfo.announceForAccessibility(text), [text]);
}
