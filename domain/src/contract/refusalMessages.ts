import { commonRefusals } from './common';
import type { RefusalDetails } from './operation';
import { accountRefusals } from './accounts';
import { billingRefusals } from './billing';
import { chatRefusals } from './chat';
import { discoveryRefusals } from './discovery';
import { moderationRefusals } from './moderation';
import { photoRefusals } from './photos';
import { safetyRefusals } from './safety';
import { signInRefusals } from './signIn';

const REFUSAL_MESSAGES = {
  ...commonRefusals,
  ...accountRefusals,
  ...billingRefusals,
  ...chatRefusals,
  ...discoveryRefusals,
  ...moderationRefusals,
  ...photoRefusals,
  ...safetyRefusals,
  ...signInRefusals,
};

export type RefusalCode = keyof typeof REFUSAL_MESSAGES;

export function isRefusalCode(code: string): code is RefusalCode {
  return Object.hasOwn(REFUSAL_MESSAGES, code);
}

/** The one place where a refusal code becomes member-facing text. */
export function describeRefusal(refusal: RefusalDetails & { code: RefusalCode }): string {
  const message = REFUSAL_MESSAGES[refusal.code];
  return typeof message === 'string' ? message : message(refusal);
}
