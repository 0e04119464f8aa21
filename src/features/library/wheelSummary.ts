import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInHours } from 'date-fns/differenceInHours';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';

import type { IconName } from '../../components';
import { countPool } from '../../domain/eligibility';
import type { Wheel } from '../../domain/wheel';

export interface WheelStatus {
  label: string;
  icon: IconName;
  tone: 'accent' | 'muted';
}

export function formatLastSpin(lastSpunAt: string | null, nowMs: number): string {
  if (lastSpunAt === null) return 'not spun yet';
  const minuteCount = differenceInMinutes(nowMs, lastSpunAt);
  if (minuteCount < 1) return 'spun just now';
  if (minuteCount < 60) return `spun ${minuteCount} min ago`;
  const dayCount = differenceInCalendarDays(nowMs, lastSpunAt);
  if (dayCount === 0) return `spun ${differenceInHours(nowMs, lastSpunAt)} h ago`;
  if (dayCount === 1) return 'spun yesterday';
  if (dayCount < 7) return `spun ${dayCount} days ago`;
  return `spun ${format(lastSpunAt, isSameYear(nowMs, lastSpunAt) ? 'MMM d' : 'MMM yyyy')}`;
}

/** Returns the pills of a wheel's card. */
export function listWheelStatuses({
  locked,
  lockExpiresAt,
  imported,
  options,
}: Wheel): WheelStatus[] {
  const { eligibleCount, enabledCount } = countPool(options);
  const statuses: WheelStatus[] = [];
  // A running countdown has its own pill.
  if (locked && lockExpiresAt === null)
    statuses.push({ label: 'Locked', icon: 'lock', tone: 'accent' });
  if (imported) statuses.push({ label: 'Imported', icon: 'tray-arrow-down', tone: 'accent' });
  if (eligibleCount < enabledCount) {
    const label = `${eligibleCount} of ${enabledCount} left`;
    statuses.push({ label, icon: 'chart-pie', tone: 'muted' });
  }
  return statuses;
}
