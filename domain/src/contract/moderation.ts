import { z } from 'zod';
import { SAFETY_LIMITS } from '../limits/safety';
import {
  DECISION_ACTIONS,
  MODERATION_ACTIONS,
  REPORT_REASONS,
  REPORT_STATES,
} from '../model/safety';
import { GENDERS } from '../model/user';
import { imageKindSchema, imageLinksSchema } from './cards';
import { documentIdSchema, emptySchema } from './common';
import { limitPerMinute, type OperationTable, type RefusalTable } from './operation';

const { maxModeratorNoteLength, suspensionDays } = SAFETY_LIMITS;

const reasonSchema = z.enum(REPORT_REASONS);

export const moderatorNoteSchema = z
  .string()
  .trim()
  .min(1, 'Add a note for the audit log.')
  .refine(
    (note) => note.length <= maxModeratorNoteLength,
    `Keep the note to ${maxModeratorNoteLength} characters or fewer.`,
  );

const caseActionSchema = z.object({ reportId: documentIdSchema, note: moderatorNoteSchema });

const verdictSchema = z.discriminatedUnion('action', [
  z.object({ action: z.literal('dismiss') }),
  z.object({ action: z.literal(['warn', 'ban']), reason: reasonSchema }),
  z.object({ action: z.literal('suspend'), reason: reasonSchema, days: z.literal(suspensionDays) }),
]);
export type Verdict = z.infer<typeof verdictSchema>;

/** Holds no member id, and nothing about the reporter. */
const caseSummarySchema = z.object({
  id: z.string(),
  reportedName: z.string(),
  reason: reasonSchema,
  statements: z.array(z.object({ reason: reasonSchema, text: z.string(), createdAt: z.number() })),
  state: z.enum(REPORT_STATES),
  createdAt: z.number(),
  decidedAt: z.number().nullable(),
  decision: z
    .object({
      action: z.enum(DECISION_ACTIONS),
      reason: reasonSchema,
      suspensionEndsAt: z.number().nullable(),
      isReversed: z.boolean(),
    })
    .nullable(),
});
export type CaseSummary = z.infer<typeof caseSummarySchema>;

const auditRowSchema = z.object({
  id: z.string(),
  reportId: z.string(),
  reportedName: z.string(),
  /** Null once the moderator's account is deleted. */
  moderatorEmail: z.string().nullable(),
  action: z.enum(MODERATION_ACTIONS),
  note: z.string(),
  createdAt: z.number(),
});
export type AuditRow = z.infer<typeof auditRowSchema>;

const caseImageSchema = z.object({
  id: z.string(),
  kind: imageKindSchema,
  createdAt: z.number(),
  isRemoved: z.boolean(),
  links: imageLinksSchema,
});
export type CaseImage = z.infer<typeof caseImageSchema>;

const caseDetailSchema = z.object({
  summary: caseSummarySchema,
  memberStatus: z.enum(['active', 'suspended', 'banned', 'deleted']),
  /** Null once it has been purged. */
  evidence: z
    .object({
      profile: z
        .object({
          age: z.number(),
          gender: z.enum(GENDERS),
          bio: z.string(),
          badgeIds: z.array(z.string()),
        })
        .nullable(),
      images: z.array(caseImageSchema),
      messages: z.array(
        z.object({
          author: z.enum(['reporter', 'reported']),
          text: z.string(),
          sentAt: z.number(),
        }),
      ),
    })
    .nullable(),
  /** The latest other cases about the same member. */
  history: z.array(caseSummarySchema),
  auditRows: z.array(auditRowSchema),
});
export type CaseDetail = z.infer<typeof caseDetailSchema>;

export const caseFilterSchema = z.object({
  state: z.enum(REPORT_STATES),
  reason: reasonSchema.nullable(),
});
export type CaseFilter = z.infer<typeof caseFilterSchema>;

/** The id of the last item of the previous page; null for the first page, and after the last. */
const cursorSchema = documentIdSchema.nullable();

const moderatorOperation = { router: 'moderation', access: 'moderator' } as const;
const readOperation = { ...moderatorOperation, rateLimit: limitPerMinute(300) };
const writeOperation = {
  ...moderatorOperation,
  rateLimit: limitPerMinute(60),
  output: emptySchema,
};

export const moderationOperations = {
  countOpenCases: {
    ...readOperation,
    input: emptySchema,
    output: z.object({ openCount: z.number() }),
  },
  listCases: {
    ...readOperation,
    input: caseFilterSchema.extend({ cursor: cursorSchema }),
    output: z.object({ items: z.array(caseSummarySchema), nextCursor: cursorSchema }),
  },
  getCase: {
    ...readOperation,
    input: z.object({ reportId: documentIdSchema }),
    output: caseDetailSchema,
  },
  listAuditLog: {
    ...readOperation,
    input: z.object({ cursor: cursorSchema }),
    output: z.object({ items: z.array(auditRowSchema), nextCursor: cursorSchema }),
  },
  decideCase: { ...writeOperation, input: caseActionSchema.extend({ verdict: verdictSchema }) },
  reverseDecision: { ...writeOperation, input: caseActionSchema },
  removeCasePhoto: {
    ...writeOperation,
    input: caseActionSchema.extend({ imageId: documentIdSchema }),
  },
} satisfies OperationTable;

export const moderationRefusals = {
  caseUnavailable: 'This case is not available.',
  caseAlreadyDecided: 'Another moderator has already decided this case.',
  noSanctionToReverse: 'This case has no sanction to reverse.',
  casePhotoUnavailable: 'That photo has already been removed.',
} satisfies RefusalTable;
