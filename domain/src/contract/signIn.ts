import { z } from 'zod';
import { formatDuration } from '../formatDuration';
import { SIGN_IN_LIMITS } from '../limits/signIn';
import { emailSchema, phoneNumberSchema, signInCodeSchema } from '../signIn/signInSchemas';
import { documentIdSchema, emptySchema } from './common';
import { limitPerHour, type OperationTable, type RefusalTable } from './operation';

const codeSentSchema = z.object({ resendAfterMs: z.number() });
const customTokenSchema = z.object({ customToken: z.string() });

const webAuthnOptionsSchema = z.object({ options: z.looseObject({ challenge: z.string() }) });
const webAuthnAnswerSchema = z.object({
  challenge: z.base64url().min(1).max(128),
  /** The WebAuthn library validates the remaining members. */
  credential: z.record(z.string(), z.unknown()).pipe(z.looseObject({ id: z.string() })),
});

const passkeySummarySchema = z.object({
  id: z.string(),
  name: z.string(),
  createdAt: z.number(),
  lastUsedAt: z.number().nullable(),
});
export type PasskeySummary = z.infer<typeof passkeySummarySchema>;

const SIGN_IN = { router: 'signIn', access: 'public', rateLimit: limitPerHour(300) } as const;
const MANAGE_PASSKEYS = { router: 'api', access: 'active', rateLimit: limitPerHour(120) } as const;

export const signInOperations = {
  requestEmailCode: { ...SIGN_IN, input: z.object({ email: emailSchema }), output: codeSentSchema },
  verifyEmailCode: {
    ...SIGN_IN,
    input: z.object({ email: emailSchema, code: signInCodeSchema }),
    output: customTokenSchema,
  },
  requestPhoneCode: {
    ...SIGN_IN,
    input: z.object({ phoneNumber: phoneNumberSchema }),
    output: codeSentSchema,
  },
  verifyPhoneCode: {
    ...SIGN_IN,
    input: z.object({ phoneNumber: phoneNumberSchema, code: signInCodeSchema }),
    output: customTokenSchema,
  },
  startPasskeySignIn: { ...SIGN_IN, input: emptySchema, output: webAuthnOptionsSchema },
  finishPasskeySignIn: { ...SIGN_IN, input: webAuthnAnswerSchema, output: customTokenSchema },
  startPasskeyRegistration: {
    ...MANAGE_PASSKEYS,
    input: emptySchema,
    output: webAuthnOptionsSchema,
  },
  finishPasskeyRegistration: {
    ...MANAGE_PASSKEYS,
    input: webAuthnAnswerSchema,
    output: emptySchema,
  },
  listPasskeys: {
    ...MANAGE_PASSKEYS,
    input: emptySchema,
    output: z.object({ passkeys: z.array(passkeySummarySchema) }),
  },
  removePasskey: {
    ...MANAGE_PASSKEYS,
    input: z.object({ passkeyId: documentIdSchema }),
    output: emptySchema,
  },
} satisfies OperationTable;

export const signInRefusals = {
  codeIncorrect: ({ remainingAttempts = 0 }) =>
    `That code isn’t right. You have ${remainingAttempts} ${remainingAttempts === 1 ? 'try' : 'tries'} left.`,
  codeExpired: 'That code has expired. Ask for a new one.',
  codeUsed: 'That code has already been used. Ask for a new one.',
  codeLocked: 'That was too many wrong tries. Ask for a new code.',
  codeNotSent: 'We couldn’t send the code. Check what you typed and try again.',
  codeSentRecently: ({ retryAfterMs = 0 }) =>
    `We’ve already sent you a code. You can ask for another in ${formatDuration(retryAfterMs)}.`,
  signInFailed: 'We couldn’t sign you in. Please try again.',
  emailCodeRequired: 'We need to confirm your address. Sign in with an e-mail code instead.',
  passkeyRejected: 'That passkey couldn’t be checked. Please try again.',
  passkeyUnknown: 'That passkey isn’t linked to a Daylit account. Sign in another way.',
  passkeyNotOffered: 'This phone didn’t offer a passkey. Try again, or sign in another way.',
  passkeyNotCreated: 'This phone couldn’t add a passkey. It may have one for Daylit already.',
  passkeyLimitReached: `You can have up to ${SIGN_IN_LIMITS.maxPasskeys} passkeys. Remove one first.`,
} satisfies RefusalTable;
