import { z } from 'zod';
import { remoteImageSchema } from './cards';
import { documentIdSchema, emptySchema } from './common';
import { limitPerHour, limitPerMinute, type OperationTable } from './operation';

export const HISTORY_SECTIONS = ['swipes', 'matches', 'messages'] as const;
export type HistorySection = (typeof HISTORY_SECTIONS)[number];

export const privacyOperations = {
  exportAccount: {
    router: 'api',
    access: 'member',
    rateLimit: limitPerHour(20),
    input: emptySchema,
    output: z.object({
      records: z.record(z.string(), z.unknown()),
      images: z.array(remoteImageSchema),
    }),
  },
  /** Paged, because these records grow without limit. */
  exportHistory: {
    router: 'api',
    access: 'member',
    rateLimit: limitPerMinute(300),
    input: z.object({
      section: z.enum(HISTORY_SECTIONS),
      cursor: documentIdSchema.nullable().default(null),
    }),
    output: z.object({ records: z.array(z.unknown()), nextCursor: z.string().nullable() }),
  },
  deleteAccount: {
    router: 'api',
    access: 'account',
    rateLimit: limitPerHour(20),
    input: emptySchema,
    output: emptySchema,
  },
} satisfies OperationTable;
