import { z } from 'zod';
import { DISCOVERY_LIMITS } from '../limits/discovery';
import { SWIPE_KINDS } from '../model/matching';
import { memberCardSchema } from './cards';
import { documentIdSchema, emptySchema, userIdSchema } from './common';
import { limitPerMinute, type OperationTable, type RefusalTable } from './operation';

const likedYouCursorSchema = z.object({
  likerId: userIdSchema,
  isSuper: z.boolean(),
  likedAt: z.number(),
});

export const discoveryOperations = {
  getDeck: {
    router: 'api',
    access: 'active',
    rateLimit: limitPerMinute(60),
    input: z.object({
      /** Members the client already holds or has queued a swipe for. */
      excludedIds: z.array(userIdSchema).max(DISCOVERY_LIMITS.maxExcludedIds).default([]),
    }),
    output: z.object({ cards: z.array(memberCardSchema) }),
  },
  getProfile: {
    router: 'api',
    access: 'active',
    rateLimit: limitPerMinute(120),
    input: z.object({ userId: userIdSchema }),
    output: z.object({
      card: memberCardSchema,
      matchId: z.string().nullable(),
      hasSwiped: z.boolean(),
    }),
  },
  sendSwipe: {
    router: 'api',
    access: 'active',
    rateLimit: limitPerMinute(600),
    input: z.object({ toId: userIdSchema, kind: z.enum(SWIPE_KINDS) }),
    output: z.object({ matchId: z.string().nullable() }),
  },
  rewindSwipe: {
    router: 'api',
    access: 'active',
    rateLimit: limitPerMinute(120),
    /** With `toId`, the rewind is refused unless the latest swipe is on that member. */
    input: z.object({ toId: userIdSchema.nullable().default(null) }),
    /** `card` is null when the member is no longer visible. */
    output: z.object({ toId: z.string(), card: memberCardSchema.nullable() }),
  },
  countLikedYou: {
    router: 'api',
    access: 'active',
    rateLimit: limitPerMinute(60),
    input: emptySchema,
    output: z.object({ count: z.int(), hasMore: z.boolean() }),
  },
  listLikedYou: {
    router: 'api',
    access: 'active',
    rateLimit: limitPerMinute(60),
    input: z.object({ cursor: likedYouCursorSchema.nullable().default(null) }),
    output: z.object({
      cards: z.array(memberCardSchema),
      nextCursor: likedYouCursorSchema.nullable(),
    }),
  },
  acknowledgeMatch: {
    router: 'api',
    access: 'active',
    rateLimit: limitPerMinute(120),
    input: z.object({ matchId: documentIdSchema }),
    output: emptySchema,
  },
  unmatchMember: {
    router: 'api',
    access: 'member',
    rateLimit: limitPerMinute(60),
    input: z.object({ userId: userIdSchema }),
    output: emptySchema,
  },
} satisfies OperationTable;

export const discoveryRefusals = {
  noLikesLeft: 'You are out of likes for today. They come back at midnight.',
  noLivePhoto: 'Take a new photo first. People only meet you as you are today.',
  incognitoLapsed: 'You are still hidden. Renew Daylit Plus or turn incognito off to swipe.',
  alreadySwiped: 'You have already answered this person.',
  nothingToRewind: 'There is nothing to rewind.',
  rewindAfterSuperLike: 'A super like cannot be rewound.',
  rewindAfterMatch: 'That like is already a match, so it cannot be rewound.',
} satisfies RefusalTable;
