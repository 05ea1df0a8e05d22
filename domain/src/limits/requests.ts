import type { RouterName } from '../contract/operation';
import { DAY_MS } from '../time';

const KIB = 1024;

export const MAX_REQUEST_BYTES: Record<RouterName, number> = {
  signIn: 64 * KIB,
  api: 256 * KIB,
  moderation: 64 * KIB,
  // Above the base64 size of the largest image, so an oversized image gets its own refusal.
  photos: 32 * KIB * KIB,
};

/** How long a replayed operation id returns its first result. */
export const OPERATION_RECEIPT_LIFETIME_MS = 30 * DAY_MS;

/** A further device replaces the one that registered longest ago. */
export const MAX_PUSH_DEVICES = 10;
