import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';

import { useStores } from '../../data';
import { createHistoryFeed, type HistoryFeed, type HistoryFeedState } from './historyFeed';

/** Follows the stored history only while the screen is focused. */
export function useHistoryFeed(initialWheelId: string | null): [HistoryFeedState, HistoryFeed] {
  const stores = useStores();
  const [feed] = useState(() => createHistoryFeed(stores, initialWheelId));

  useFocusEffect(
    useCallback(() => {
      const refreshFeed = (): void => void feed.refresh();
      refreshFeed();
      const unsubscribe = stores.data.subscribe(refreshFeed);
      // The date can change while the app is in the background.
      const appStateSubscription = AppState.addEventListener('change', refreshFeed);
      return () => {
        unsubscribe();
        appStateSubscription.remove();
      };
    }, [stores, feed]),
  );

  return [useStore(feed.store), feed];
}
