import { TZDate } from '@date-fns/tz';
import { addDays } from 'date-fns/addDays';
import { formatISO } from 'date-fns/formatISO';
import { startOfDay } from 'date-fns/startOfDay';

// Server only: time zone support in Hermes is unreliable.

export function isTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en', { timeZone });
    return true;
  } catch {
    return false;
  }
}

/** The calendar date (`YYYY-MM-DD`) of `time` in `timeZone`. */
export function getLocalDate(time: number, timeZone: string): string {
  return formatISO(new TZDate(time, timeZone), { representation: 'date' });
}

/** The first local midnight strictly after `time`. */
export function getNextMidnight(time: number, timeZone: string): number {
  return startOfDay(addDays(startOfDay(new TZDate(time, timeZone)), 1)).getTime();
}
