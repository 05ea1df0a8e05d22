import type { RateLimit } from './contract/operation';

/** How long until every sliding window admits another call. Zero when they already do. */
export function getRetryDelayMs(
  callTimes: readonly number[],
  limits: readonly RateLimit[],
  now: number,
): number {
  const ascendingTimes = [...callTimes].sort((first, second) => first - second);
  const delays = limits.map(({ maxCalls, windowMs }) => {
    const blockingTime = ascendingTimes.at(-maxCalls);
    return blockingTime === undefined ? 0 : blockingTime + windowMs - now;
  });
  return Math.max(0, ...delays);
}

export function getLongestWindowMs(limits: readonly RateLimit[]): number {
  return Math.max(...limits.map(({ windowMs }) => windowMs));
}
