import { z } from 'zod';
import { formatDuration } from '../formatDuration';
import { PROFILE_LIMITS } from '../limits/profile';
import { SAFETY_LIMITS } from '../limits/safety';
import { REPORT_REASONS } from '../model/safety';
import { documentIdSchema, emptySchema, userIdSchema } from './common';
import { limitPerMinute, type OperationTable, type RefusalTable } from './operation';

const { maxReportTextLength, maxReportsPerDay } = SAFETY_LIMITS;

const blockSchema = z.object({
  userId: userIdSchema,
  /** The name that the app displayed. Truncated, because no name may make a block fail. */
  name: z.string().overwrite((name) => name.slice(0, PROFILE_LIMITS.maxNameLength)),
});

export const reportFormSchema = z.object({
  reason: z.enum(REPORT_REASONS, 'Choose a reason.'),
  text: z
    .string()
    .trim()
    .refine(
      (text) => text.length <= maxReportTextLength,
      `Keep it to ${maxReportTextLength} characters or fewer.`,
    ),
});

const blockedMemberSchema = z.object({
  userId: z.string(),
  name: z.string(),
  blockedAt: z.number(),
});
export type BlockedMember = z.infer<typeof blockedMemberSchema>;

/** Values rather than a document id, so that unblocking a page's last member breaks nothing. */
const blockCursorSchema = z.object({ blockedAt: z.number(), userId: userIdSchema }).nullable();

// The access level is `member` so that a sanction does not discard what is already in the outbox.
const memberOperation = { router: 'api', access: 'member', rateLimit: limitPerMinute(60) } as const;

export const safetyOperations = {
  blockMember: { ...memberOperation, input: blockSchema, output: emptySchema },
  unblockMember: {
    ...memberOperation,
    input: z.object({ userId: userIdSchema }),
    output: emptySchema,
  },
  listBlockedMembers: {
    ...memberOperation,
    input: z.object({ cursor: blockCursorSchema.default(null) }),
    output: z.object({ members: z.array(blockedMemberSchema), nextCursor: blockCursorSchema }),
  },
  reportMember: {
    ...memberOperation,
    input: blockSchema.extend(reportFormSchema.shape),
    output: emptySchema,
  },
  acknowledgeNotice: {
    ...memberOperation,
    input: z.object({ noticeId: documentIdSchema }),
    output: emptySchema,
  },
} satisfies OperationTable;

export const safetyRefusals = {
  reportLimit: ({ retryAfterMs = 0 }) =>
    `You can send ${maxReportsPerDay} reports a day. The next can go in ${formatDuration(retryAfterMs)}.`,
  caseFull: 'We already have your reports about this person, and a moderator will review them.',
} satisfies RefusalTable;
