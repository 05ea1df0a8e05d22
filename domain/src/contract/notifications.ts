import { z } from 'zod';
import { emptySchema } from './common';
import { limitPerHour, limitPerMinute, type OperationTable } from './operation';

const pushTokenInputSchema = z.object({ token: z.string().min(1).max(4096) });

export const notificationOperations = {
  registerPushToken: {
    router: 'api',
    access: 'active',
    rateLimit: limitPerHour(120),
    input: pushTokenInputSchema,
    output: emptySchema,
  },
  /** Public, so a phone that signed out while offline can still remove its token. */
  unregisterPushToken: {
    router: 'signIn',
    access: 'public',
    rateLimit: limitPerMinute(60),
    input: pushTokenInputSchema,
    output: emptySchema,
  },
} satisfies OperationTable;
