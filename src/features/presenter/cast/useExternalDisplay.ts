import { useEffect, useEffectEvent, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import type { ExternalDisplay } from '../../../services/CastService';
import { useServices } from '../../../services/Services';

/** The time that iOS gets to reconnect the display after the app returns to the foreground. */
const RECONNECT_TIMEOUT_MS = 1500;

export function useExternalDisplay(): ExternalDisplay | null {
  const { cast } = useServices();
  return useSyncExternalStore(cast.subscribe, cast.getDisplay);
}

/**
 * Calls `onDisconnect` when the display is really gone. iOS also disconnects it while the app is in
 * the background, so a loss counts only once the app has been active for RECONNECT_TIMEOUT_MS.
 */
export function useDisplayDisconnect(onDisconnect: () => void): void {
  const { cast } = useServices();
  const reportDisconnect = useEffectEvent(onDisconnect);

  useEffect(() => {
    let wasConnected = cast.getDisplay() !== null;
    let mayReconnect = false;
    let timer: ReturnType<typeof setTimeout> | undefined;

    function checkConnection(): void {
      const isConnected = cast.getDisplay() !== null;
      if (!isConnected && mayReconnect) return;
      if (wasConnected && !isConnected) reportDisconnect();
      wasConnected = isConnected;
    }

    const unsubscribe = cast.subscribe(checkConnection);
    const subscription = AppState.addEventListener('change', (appState) => {
      clearTimeout(timer);
      mayReconnect = true;
      if (appState !== 'active') return;
      timer = setTimeout(() => {
        mayReconnect = false;
        checkConnection();
      }, RECONNECT_TIMEOUT_MS);
    });
    return () => {
      unsubscribe();
      subscription.remove();
      clearTimeout(timer);
    };
  }, [cast]);
}
