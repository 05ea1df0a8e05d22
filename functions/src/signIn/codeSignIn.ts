import { formatDuration } from '@daylit/domain/formatDuration';
import { SIGN_IN_LIMITS } from '@daylit/domain/limits/signIn';
import type { RequestContext } from '../core/context';
import type { ParsedInput } from '../core/handlerTypes';
import { requirePort } from '../core/requirePort';
import { resolveAccountId } from './authAccounts';
import { issueCode, redeemCode } from './signInCodes';

function formatCodeMessage(code: string): string {
  const lifetime = formatDuration(SIGN_IN_LIMITS.codeLifetimeMs);
  return `${code} is your Daylit code. It works once, for ${lifetime}. Never share it with anyone.`;
}

export function requestEmailCode(
  context: RequestContext,
  { email }: ParsedInput<'requestEmailCode'>,
) {
  return issueCode(context, email, (code) =>
    context.ports.mail.send(
      email,
      `${code} is your Daylit code`,
      `${formatCodeMessage(code)}\n\nIf you didn’t ask for it, you can ignore this e-mail.`,
    ),
  );
}

export function requestPhoneCode(
  context: RequestContext,
  { phoneNumber }: ParsedInput<'requestPhoneCode'>,
) {
  const sms = requirePort(context, 'sms');
  return issueCode(context, phoneNumber, (code) => sms.send(phoneNumber, formatCodeMessage(code)));
}

export async function verifyEmailCode(
  context: RequestContext,
  { email, code }: ParsedInput<'verifyEmailCode'>,
) {
  await redeemCode(context, email, code);
  const userId = await resolveAccountId(context, { email });
  return { customToken: await context.auth.createCustomToken(userId) };
}

export async function verifyPhoneCode(
  context: RequestContext,
  { phoneNumber, code }: ParsedInput<'verifyPhoneCode'>,
) {
  await redeemCode(context, phoneNumber, code);
  const userId = await resolveAccountId(context, { phoneNumber });
  return { customToken: await context.auth.createCustomToken(userId) };
}
