import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { isSameDay } from 'date-fns/isSameDay';
import { isSameYear } from 'date-fns/isSameYear';

import type { Draw } from './draw';

/** By the number of calendar days before today. */
const RELATIVE_DAY_NAMES = ['Today', 'Yesterday'];

export interface DayBoundaries {
  isFirstOfDay: boolean;
  isLastOfDay: boolean;
}

/** Compares `draws[index]` with its two neighbors only, so the cost is the same in any list. */
export function getDayBoundaries(draws: readonly Draw[], index: number): DayBoundaries {
  const isOtherDay = (first?: Draw, second?: Draw): boolean =>
    !first || !second || !isSameDay(first.at, second.at);
  return {
    isFirstOfDay: isOtherDay(draws[index], draws[index - 1]),
    isLastOfDay: isOtherDay(draws[index], draws[index + 1]),
  };
}

export interface DrawFormatter {
  formatTime(timestamp: string): string;
  /** "Today", "Yesterday" or the date, which has a year only outside the year of `todayMs`. */
  formatDay(timestamp: string, todayMs: number): string;
}

/** A null `uses24HourClock` leaves the choice to the locale. */
export function createDrawFormatter(
  languageTag: string,
  uses24HourClock: boolean | null,
): DrawFormatter {
  const hourCycle = uses24HourClock ? 'h23' : 'h12';
  // Hermes on iOS ignores `hourCycle` beside `timeStyle`, so the fields are named.
  const timeFormat = new Intl.DateTimeFormat(languageTag, {
    hour: uses24HourClock ? '2-digit' : 'numeric',
    minute: '2-digit',
    hourCycle: uses24HourClock === null ? undefined : hourCycle,
  });
  const dayFields = { weekday: 'long', month: 'long', day: 'numeric' } as const;
  const dayFormat = new Intl.DateTimeFormat(languageTag, dayFields);
  const dayAndYearFormat = new Intl.DateTimeFormat(languageTag, { ...dayFields, year: 'numeric' });

  return {
    formatTime: (timestamp) => timeFormat.format(new Date(timestamp)),
    formatDay(timestamp, todayMs) {
      const date = new Date(timestamp);
      const format = isSameYear(date, todayMs) ? dayFormat : dayAndYearFormat;
      return RELATIVE_DAY_NAMES[differenceInCalendarDays(todayMs, date)] ?? format.format(date);
    },
  };
}
