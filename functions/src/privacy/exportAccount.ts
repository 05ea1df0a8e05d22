import { compact, pick } from 'es-toolkit';
import { readEarnedBadges } from '../badges/readEarnedBadges';
import { getPurchaseLedger } from '../billing/purchaseLedger';
import type { MemberContext } from '../core/context';
import { readDocuments, readQuery } from '../core/documents';
import { createRemoteImage } from '../photos/imageLinks';
import { exportSafetyData } from '../safety/exportSafetyData';
import { findAuthAccount } from '../signIn/authAccounts';
import { readPasskeys } from '../signIn/passkeyStore';

export async function exportAccount(context: MemberContext) {
  const { collections, userId, user } = context;
  const [
    [balance, entitlement],
    freshPhotos,
    uploads,
    boosts,
    purchases,
    earnedBadges,
    signIn,
    safety,
  ] = await Promise.all([
    readDocuments(context, [
      collections.balances.doc(userId),
      collections.entitlements.doc(userId),
    ]),
    readQuery(
      collections.freshPhotos
        .where('userId', '==', userId)
        .where('state', 'in', ['live', 'expired']),
    ),
    readQuery(collections.uploads.where('userId', '==', userId)),
    readQuery(collections.boosts.where('userId', '==', userId)),
    readQuery(getPurchaseLedger(context).where('userId', '==', userId)),
    readEarnedBadges(context, userId),
    exportSignIn(context),
    exportSafetyData(context, userId),
  ]);
  return {
    records: {
      profile: user,
      signIn,
      freshPhotos,
      uploads,
      earnedBadges,
      balance: balance.data() ?? null,
      subscription: entitlement.data() ?? null,
      purchases,
      boosts,
      ...safety,
    },
    images: await Promise.all([
      ...freshPhotos.map((photo) => createRemoteImage(context, 'freshPhoto', photo)),
      ...uploads.map((upload) => createRemoteImage(context, 'upload', upload)),
    ]),
  };
}

async function exportSignIn(context: MemberContext) {
  const [account, passkeys] = await Promise.all([
    findAuthAccount(context, { uid: context.userId }),
    readPasskeys(context, context.userId),
  ]);
  return {
    contacts: compact([account?.email, account?.phoneNumber]),
    providers: account?.providerData.map((provider) => provider.providerId) ?? [],
    passkeys: passkeys.map((passkey) => pick(passkey, ['id', 'createdAt'])),
  };
}
