import { getCalendars, useLocales } from 'expo-localization';
import { useMemo, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { createDrawFormatter, type DrawFormatter } from '../../domain/historyDays';

function subscribeToAppState(onChange: () => void): () => void {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

function get24HourSetting(): boolean | null {
  return getCalendars()[0].uses24hourClock ?? null;
}

/** Follows the device's language and its 12- or 24-hour setting. */
export function useDrawFormatter(): DrawFormatter {
  const [{ languageTag }] = useLocales();
  // On Android, useCalendars updates only at a configuration change, which this setting is not.
  const uses24HourClock = useSyncExternalStore(subscribeToAppState, get24HourSetting);
  return useMemo(
    () => createDrawFormatter(languageTag, uses24HourClock),
    [languageTag, uses24HourClock],
  );
}
