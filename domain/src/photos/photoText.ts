import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { formatDuration } from '../formatDuration';
import { DAY_MS } from '../time';

/** Counts in days however long the duration is ("90 days"), and in smaller units below one day. */
export function formatPhotoDuration(durationMs: number): string {
  if (durationMs < DAY_MS) return formatDuration(durationMs);
  const dayCount = Math.round(durationMs / DAY_MS);
  return dayCount === 1 ? '1 day' : `${dayCount} days`;
}

/** In the device's time zone, with non-breaking spaces. */
export function formatPhotoDate(time: number): string {
  return format(time, 'd\u00a0MMMM\u00a0yyyy');
}

/** Counts calendar days in the device's time zone, so it agrees with `formatPhotoDate`. */
export function formatPhotoAge(capturedAt: number, now: number): string {
  const dayCount = differenceInCalendarDays(now, capturedAt);
  if (dayCount <= 0) return 'Taken today';
  return dayCount === 1 ? 'Taken yesterday' : `Taken ${dayCount} days ago`;
}
