import type { Decision } from '@daylit/domain/model/safety';
import { REASON_TEXTS } from '@daylit/domain/safety/reportReasons';
import type { ServerContext } from '../core/context';
import { findAuthAccount } from '../signIn/authAccounts';

/**
 * Quotes neither the report nor the moderator's note, since either can identify the reporter.
 * A member who signs in by phone has no address, and gets only the notice in the app.
 */
export async function sendSanctionMail(
  context: ServerContext,
  userId: string,
  decision: Decision,
): Promise<void> {
  const [account, userSnapshot] = await Promise.all([
    findAuthAccount(context, { uid: userId }),
    context.collections.users.doc(userId).get(),
  ]);
  const user = userSnapshot.data();
  if (!account?.email || !user) return;

  const { supportEmail } = context.settings;
  const { subject, outcome } = describeDecision(decision, user.timeZone);
  const { label, standard } = REASON_TEXTS[decision.reason];
  const paragraphs = decision.isReversed
    ? [outcome, `If you have any questions, write to ${supportEmail}.`]
    : [
        'A moderator found that your account broke our community standards.',
        `Reason: ${label}. ${standard}`,
        outcome,
        `If you think we got this wrong, write to ${supportEmail}.`,
      ];
  const body = [`Hello ${user.name},`, ...paragraphs, 'The Daylit team'].join('\n\n');
  await context.ports.mail.send(account.email, subject, body);
}

function describeDecision({ action, suspensionEndsAt, isReversed }: Decision, timeZone: string) {
  if (isReversed) {
    return {
      subject: 'We’ve reversed a decision about your Daylit account',
      outcome:
        'We looked again at a decision about your account and reversed it. It no longer counts against you. We’re sorry for the trouble.',
    };
  }
  if (action === 'ban') {
    return {
      subject: 'Your Daylit account has been banned',
      outcome:
        'Your account has been banned and your matches have ended. You can still open the app to download your data or delete your account.',
    };
  }
  if (suspensionEndsAt !== null) {
    const endFormat = new Intl.DateTimeFormat('en-GB', {
      dateStyle: 'long',
      timeStyle: 'short',
      timeZone,
    });
    return {
      subject: 'Your Daylit account is suspended',
      outcome: `Your account is suspended until ${endFormat.format(suspensionEndsAt)} (${timeZone}). Until then your profile is hidden and you can’t send messages. Your matches are kept.`,
    };
  }
  return {
    subject: 'A warning about your Daylit account',
    outcome: 'This is a warning. If it happens again, your account may be suspended or banned.',
  };
}
