import { format } from 'date-fns/format';

/** "8 January 2027" */
export function formatLongDate(time: number | Date): string {
  return format(time, 'd MMMM yyyy');
}

/** "8 Jan 2027" */
export function formatShortDate(time: number): string {
  return format(time, 'd MMM yyyy');
}

/** "8 January" */
export function formatDayAndMonth(time: number): string {
  return format(time, 'd MMMM');
}

/** "17:05" */
export function formatClockTime(time: number): string {
  return format(time, 'HH:mm');
}
