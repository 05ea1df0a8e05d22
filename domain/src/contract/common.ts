import { z } from 'zod';
import type { PowerUp } from '../model/billing';
import { formatDuration } from '../formatDuration';
import type { RefusalTable } from './operation';

export const emptySchema = z.object({});

/** No underscore, because an underscore joins two user ids into a pair id. */
export const userIdSchema = z
  .string()
  .regex(/^[A-Za-z0-9-]{1,40}$/, 'That member id is not valid.');

export const documentIdSchema = z
  .string()
  .regex(/^[A-Za-z0-9][\w-]{0,159}$/, 'That id is not valid.');

export const requestSchema = z.object({
  operation: z.string(),
  /** Unique per gesture and repeated on every retry of that gesture. */
  operationId: z.string().regex(/^[\w-]{8,64}$/, 'That operation id is not valid.'),
  input: z.unknown(),
});
export type OperationRequest = z.infer<typeof requestSchema>;

export interface OperationResponse<Result = unknown> {
  result: Result;
  serverTime: number;
}

const POWER_UP_NAMES: Record<PowerUp, string> = {
  superLikes: 'super likes',
  boosts: 'boosts',
  extensions: 'extensions',
  recovers: 'recovers',
  games: 'game credits',
};

export const commonRefusals = {
  unreachable: 'Daylit cannot be reached. Check your connection and try again.',
  serverError: 'Something went wrong on our side. Please try again.',
  unavailable: 'This is not available right now. Please try again later.',
  unknownOperation: 'Please update Daylit to do this.',
  signInRequired: 'Please sign in again.',
  profileRequired: 'Finish setting up your profile first.',
  accountSuspended: 'Your account is suspended.',
  accountBanned: 'Your account has been banned.',
  moderatorRequired: 'This account is not a moderator.',
  requestTooLarge: 'That is too large to send.',
  memberUnavailable: 'This person is no longer available.',
  conversationEnded: 'This conversation has ended.',
  subscriptionRequired: 'This is a Daylit Plus perk.',
  changeRejected: 'That change could not be saved.',
  invalidInput: ({ reason }) => reason ?? 'Check what you entered and try again.',
  noCredit: ({ powerUp }) => `You have no ${powerUp ? POWER_UP_NAMES[powerUp] : 'credits'} left.`,
  rateLimited: ({ retryAfterMs = 0 }) =>
    `That was a lot in a short time. Try again in ${formatDuration(retryAfterMs)}.`,
} satisfies RefusalTable;
