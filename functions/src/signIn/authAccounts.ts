import { Refusal } from '@daylit/domain/refusal';
import type { UserRecord } from 'firebase-admin/auth';
import type { ServerContext } from '../core/context';

type Contact = { email: string } | { phoneNumber: string };

const DUPLICATE_CONTACT_CODES: readonly unknown[] = [
  'auth/email-already-exists',
  'auth/phone-number-already-exists',
];

export async function findAuthAccount(
  context: ServerContext,
  identifier: Contact | { uid: string },
): Promise<UserRecord | undefined> {
  const { users } = await context.auth.getUsers([identifier]);
  return users[0];
}

/** An ID token outlives its account by up to an hour, and does not prove a verified contact. */
export async function requireVerifiedAccount(
  context: ServerContext,
  userId: string,
): Promise<UserRecord> {
  const account = await findAuthAccount(context, { uid: userId });
  if (account?.email && !account.emailVerified) throw new Refusal('emailCodeRequired');
  if (!account || !(account.email || account.providerData.length > 0)) {
    throw new Refusal('signInRequired');
  }
  return account;
}

/** Returns the id of the account that owns a just-verified `contact`, creating it if needed. */
export async function resolveAccountId(context: ServerContext, contact: Contact): Promise<string> {
  const isEmail = 'email' in contact;
  const isOwner = (account: UserRecord) => !isEmail || account.emailVerified;

  const account = await findAuthAccount(context, contact);
  if (account && isOwner(account)) return account.uid;
  if (account) {
    // Whoever claimed the address without verifying it keeps their account but loses the address.
    await context.auth.updateUser(account.uid, { email: `${account.uid}@unverified.invalid` });
  }

  try {
    return (await context.auth.createUser({ ...contact, emailVerified: isEmail })).uid;
  } catch (error) {
    const concurrentAccount =
      isDuplicateContact(error) && (await findAuthAccount(context, contact));
    if (concurrentAccount && isOwner(concurrentAccount)) return concurrentAccount.uid;
    throw error;
  }
}

function isDuplicateContact(error: unknown): boolean {
  return error instanceof Error && 'code' in error && DUPLICATE_CONTACT_CODES.includes(error.code);
}
