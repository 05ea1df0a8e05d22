import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isSameDay } from 'date-fns/isSameDay';
import { isSameYear } from 'date-fns/isSameYear';
import { formatClockTime } from '../../utils/formatDate';

const DAYS_PER_WEEK = 7;

export const UNKNOWN_PEER_NAME = 'Your match';
export const UNKNOWN_FORMER_PEER_NAME = 'Former match';

/** "Today", "Yesterday", a weekday within the last week, or a date. */
function formatDay(time: number, now: number, weekdayPattern = 'EEEE'): string {
  const ageInDays = differenceInCalendarDays(now, time);
  if (ageInDays <= 0) return 'Today';
  if (ageInDays === 1) return 'Yesterday';
  if (ageInDays < DAYS_PER_WEEK) return format(time, weekdayPattern);
  return format(time, isSameYear(time, now) ? 'd MMM' : 'd MMM yyyy');
}

export function formatActivityTime(time: number, now: number): string {
  return isSameDay(time, now) ? formatClockTime(time) : formatDay(time, now, 'EEE');
}

export function formatSeparatorTime(time: number, now: number): string {
  return `${formatDay(time, now)} · ${formatClockTime(time)}`;
}

export function describeMatchDate(time: number, now: number): string {
  const day = formatDay(time, now);
  return differenceInCalendarDays(now, time) <= 1
    ? `Matched ${day.toLowerCase()}`
    : `Matched on ${day}`;
}
