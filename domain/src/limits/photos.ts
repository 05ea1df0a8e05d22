import { DAY_MS, HOUR_MS, MINUTE_MS } from '../time';

export const PHOTO_LIMITS = {
  maxFreshPhotos: 6,
  maxUploads: 12,
  lifetimeMs: 90 * DAY_MS,
  extensionMs: 90 * DAY_MS,
  recoveryWindowMs: 14 * DAY_MS,
  recoveredLifetimeMs: 30 * DAY_MS,
  /** How long before its expiry a photo's reminders are due. */
  firstReminderLeadMs: 7 * DAY_MS,
  finalReminderLeadMs: DAY_MS,
  captureTicketLifetimeMs: HOUR_MS,
  linkLifetimeMs: 5 * MINUTE_MS,
  maxLinksPerRequest: 50,
  clientMaxDimension: 2048,
  maxFileBytes: 15 * 1024 * 1024,
  maxPixels: 60_000_000,
  maxCardBytes: 250_000,
} as const;
