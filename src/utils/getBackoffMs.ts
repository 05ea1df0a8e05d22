const BASE_BACKOFF_MS = 500;
const MAX_BACKOFF_MS = 30_000;

/** Doubles with each consecutive failure, unless the server has sent `retryAfterMs`. */
export function getBackoffMs(failureCount: number, retryAfterMs?: number): number {
  return Math.min(retryAfterMs ?? BASE_BACKOFF_MS * 2 ** (failureCount - 1), MAX_BACKOFF_MS);
}
