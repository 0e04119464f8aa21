import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useServices } from '../../services/Services';

/** Presenter also works in portrait, so a refused request needs no message. */
function logRefusal(error: unknown): void {
  console.warn('Orientation request was refused', error);
}

/** Requests landscape while the caller's screen is focused. */
export function useLandscapeLock(): void {
  const { orientation } = useServices();
  const isFocused = useIsFocused();
  useEffect(() => {
    if (!isFocused) return;
    const lockLandscape = (): void => void orientation.lockLandscape().catch(logRefusal);
    // iOS applies the request to the active scene, so it is made only while there is one.
    if (AppState.currentState !== 'background') lockLandscape();
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') lockLandscape();
    });
    return () => {
      subscription.remove();
      orientation.unlock().catch(logRefusal);
    };
  }, [orientation, isFocused]);
}
