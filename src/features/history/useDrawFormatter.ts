import { useCalendars, useLocales } from 'expo-localization';
import { useMemo } from 'react';

import { createDrawFormatter, type DrawFormatter } from '../../domain/historyDays';

/** Follows the device's language and its 12- or 24-hour setting. */
export function useDrawFormatter(): DrawFormatter {
  const [{ languageTag }] = useLocales();
  const [{ uses24hourClock }] = useCalendars();
  return useMemo(
    () => createDrawFormatter(languageTag, uses24hourClock ?? null),
    [languageTag, uses24hourClock],
  );
}
