import { MAX_PUSH_DEVICES } from '@daylit/domain/limits/requests';
import { sortBy } from 'es-toolkit';
import { getCollection } from '../core/collections';
import type { MemberContext, ServerContext } from '../core/context';
import { createKeyedHash } from '../core/keyedHash';

interface PushToken {
  userId: string;
  token: string;
  registeredAt: number;
}

export function getPushTokens(context: ServerContext) {
  return getCollection<PushToken>(context.firestore, 'pushTokens');
}

/** Keyed by token, so a phone belongs to the account that registered it last. */
function getPushTokenRef(context: ServerContext, token: string) {
  return getPushTokens(context).doc(createKeyedHash(context, `pushToken:${token}`));
}

export async function registerPushToken(context: MemberContext, { token }: { token: string }) {
  const { userId, now } = context;
  const tokenRef = getPushTokenRef(context, token);
  const { docs } = await getPushTokens(context).where('userId', '==', userId).get();
  const otherDevices = docs.filter(({ id }) => id !== tokenRef.id);
  const newestFirst = sortBy(otherDevices, [(device) => -device.data().registeredAt]);

  const batch = context.firestore.batch();
  batch.set(tokenRef, { userId, token, registeredAt: now });
  for (const device of newestFirst.slice(MAX_PUSH_DEVICES - 1)) batch.delete(device.ref);
  await batch.commit();
  return {};
}

export async function unregisterPushToken(context: ServerContext, { token }: { token: string }) {
  await getPushTokenRef(context, token).delete();
  return {};
}
