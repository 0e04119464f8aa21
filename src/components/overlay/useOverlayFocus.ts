import { useEffect, useRef, type RefObject } from 'react';
import type { Text } from 'react-native';

import { useServices } from '../../services/Services';
import { useTheme } from '../../theme';
import { getLastPressedControl } from '../screenReader';

/**
 * Moves the screen reader to the overlay's title once it has opened, and back to the control that
 * opened it when it closes. Returns the ref for the title.
 */
export function useOverlayFocus(visible: boolean): RefObject<Text | null> {
  const transitionMs = useTheme().animation.normalMs;
  const { focus } = useServices();
  const titleRef = useRef<Text>(null);

  useEffect(() => {
    if (!visible) return;
    const opener = getLastPressedControl();
    // A title that is transparent or off screen cannot take the focus.
    const timer = setTimeout(() => {
      if (titleRef.current) focus.moveFocus(titleRef.current);
    }, transitionMs);
    return () => {
      clearTimeout(timer);
      if (opener) focus.moveFocus(opener);
    };
  }, [visible, transitionMs, focus]);

  return titleRef;
}
