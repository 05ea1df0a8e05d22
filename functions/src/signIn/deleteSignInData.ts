import { compact } from 'es-toolkit';
import type { ServerContext } from '../core/context';
import { deleteQueryResults } from '../core/documents';
import { findAuthAccount } from './authAccounts';
import { getPasskeyChallenges, getPasskeys } from './passkeyStore';
import { getCodeRecordRef } from './signInCodes';

/** Call it before deleting the Auth account, whose contact details locate the code records. */
export async function deleteSignInData(context: ServerContext, userId: string): Promise<void> {
  const account = await findAuthAccount(context, { uid: userId });
  const destinations = compact([account?.email, account?.phoneNumber]);
  await Promise.all([
    deleteQueryResults(getPasskeys(context).where('userId', '==', userId)),
    deleteQueryResults(getPasskeyChallenges(context).where('userId', '==', userId)),
    ...destinations.map((destination) => getCodeRecordRef(context, destination).delete()),
  ]);
}
