import { z } from 'zod';
import { emptySchema } from './common';
import { limitPerMinute, type OperationTable } from './operation';

export const earnedBadgeOperations = {
  getBadgeProgress: {
    router: 'api',
    access: 'active',
    rateLimit: limitPerMinute(60),
    input: emptySchema,
    output: z.object({
      replies: z.object({ conversationCount: z.int(), timelyReplyCount: z.int() }),
      revocationEndsAt: z.number(),
    }),
  },
} satisfies OperationTable;
