import { z } from 'zod';
import { gameSetupSchema } from '../chat/gameSchemas';
import { formatDuration } from '../formatDuration';
import { CHAT_LIMITS, GAME_LIMITS } from '../limits/chat';
import { remoteImageSchema } from './cards';
import { documentIdSchema, emptySchema } from './common';
import { limitPerMinute, type OperationTable, type RefusalTable } from './operation';

const matchPeerSchema = z.object({
  matchId: z.string(),
  name: z.string(),
  /** Null when every photo has expired, and while the member is unavailable. */
  photo: remoteImageSchema.nullable(),
  badgeIds: z.array(z.string()),
  /** False while the member cannot be contacted. */
  isAvailable: z.boolean(),
});
export type MatchPeer = z.infer<typeof matchPeerSchema>;

export const chatOperations = {
  getMatchPeers: {
    router: 'api',
    access: 'active',
    rateLimit: limitPerMinute(120),
    input: z.object({ matchIds: z.array(documentIdSchema).max(CHAT_LIMITS.maxPeersPerRequest) }),
    /** Omits ended, foreign and non-existent matches alike. */
    output: z.object({ peers: z.array(matchPeerSchema) }),
  },
  /** The rules give no reason for a denial, so the sender asks for it here. */
  resolveDeniedMessage: {
    router: 'api',
    access: 'member',
    rateLimit: limitPerMinute(600),
    input: z.object({ matchId: documentIdSchema, messageId: documentIdSchema }),
    /** When `isStored` is false, nothing prevents another attempt. */
    output: z.object({ isStored: z.boolean() }),
  },
  /** The operation id becomes the message id. */
  startGame: {
    router: 'api',
    access: 'active',
    rateLimit: limitPerMinute(30),
    input: z.object({
      matchId: documentIdSchema,
      setup: gameSetupSchema,
      /** False when the member was told that the game is free. */
      canSpendCredit: z.boolean(),
    }),
    output: z.object({ messageId: z.string() }),
  },
  answerGame: {
    router: 'api',
    access: 'active',
    rateLimit: limitPerMinute(60),
    input: z.object({
      messageId: documentIdSchema,
      choices: z.array(z.int()).max(GAME_LIMITS.thisOrThatPairCount),
    }),
    output: emptySchema,
  },
} satisfies OperationTable;

export const chatRefusals = {
  peerUnavailable: 'This person cannot get messages right now.',
  messageRejected: 'Daylit could not accept this message.',
  messageLimit: ({ retryAfterMs = 0 }) =>
    `That was a lot of messages. You can send more in ${formatDuration(retryAfterMs)}.`,
  gameNotFree: 'This game now costs a game credit.',
  ownGame: 'This game is for your match to answer.',
  gameAlreadyAnswered: 'This game has already been answered.',
  incompleteAnswer: 'Pick one answer for every question.',
} satisfies RefusalTable;
