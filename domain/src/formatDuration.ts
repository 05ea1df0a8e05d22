import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';

/** Rounds up, so that waiting the stated time is always enough: "45 seconds", "3 hours". */
export function formatDuration(durationMs: number): string {
  return formatDistanceStrict(0, Math.max(1, durationMs), { roundingMethod: 'ceil' });
}
