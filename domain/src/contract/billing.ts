import { z } from 'zod';
import { formatDuration } from '../formatDuration';
import { BILLING_LIMITS } from '../limits/billing';
import { cityIdSchema } from './accounts';
import { documentIdSchema, emptySchema } from './common';
import { limitPerHour, limitPerMinute, type OperationTable, type RefusalTable } from './operation';

const switchSchema = z.object({ enabled: z.boolean() });

export const billingOperations = {
  redeemTransaction: {
    router: 'api',
    access: 'member',
    rateLimit: limitPerMinute(60),
    input: z.object({ signedPayload: z.string().max(BILLING_LIMITS.maxSignedPayloadLength) }),
    /** `isGranted` is false for a valid transaction that is refunded, expired or used up. */
    output: z.object({ isGranted: z.boolean() }),
  },
  startBoost: {
    router: 'api',
    access: 'active',
    rateLimit: limitPerMinute(30),
    input: emptySchema,
    output: z.object({ boostId: z.string(), endsAt: z.number() }),
  },
  countBoostLikes: {
    router: 'api',
    access: 'active',
    rateLimit: limitPerMinute(30),
    input: z.object({ boostId: documentIdSchema }),
    output: z.object({ likeCount: z.int() }),
  },
  setHardFilters: {
    router: 'api',
    access: 'active',
    rateLimit: limitPerMinute(30),
    input: switchSchema,
    output: emptySchema,
  },
  setIncognito: {
    router: 'api',
    access: 'active',
    rateLimit: limitPerMinute(30),
    input: switchSchema,
    output: emptySchema,
  },
  startTravel: {
    router: 'api',
    access: 'active',
    rateLimit: limitPerHour(30),
    input: z.object({ cityId: cityIdSchema }),
    output: emptySchema,
  },
  endTravel: {
    router: 'api',
    access: 'active',
    rateLimit: limitPerMinute(30),
    input: emptySchema,
    output: emptySchema,
  },
} satisfies OperationTable;

export const billingRefusals = {
  purchaseNotVerified: 'The store could not confirm that purchase.',
  purchaseOfOtherAccount:
    'That purchase belongs to another Daylit account. Sign in there to use it.',
  boostRunning: ({ retryAfterMs = 0 }) =>
    `A boost is already running. You can start another in ${formatDuration(retryAfterMs)}.`,
  boostWhileIncognito: 'Turn incognito off first, or nobody new would see your boost.',
  boostNotFound: 'That boost could not be found.',
} satisfies RefusalTable;
