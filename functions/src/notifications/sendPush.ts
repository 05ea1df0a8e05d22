import type { PushMessage } from '@daylit/domain/push';
import { OPERATION_RECEIPT_LIFETIME_MS } from '@daylit/domain/limits/requests';
import * as logger from 'firebase-functions/logger';
import { getCollection } from '../core/collections';
import type { ServerContext } from '../core/context';
import { createKeyedHash } from '../core/keyedHash';
import { isWriteConflict } from '../core/optimisticCommit';
import { requirePort } from '../core/requirePort';
import { getPushTokens } from './pushTokens';

/**
 * Sends `message` to the recipient's devices, at most once per `message.id`, if they want its kind.
 * Never throws: a failed push must not fail the operation that caused it.
 */
export async function sendPush(context: ServerContext, message: PushMessage): Promise<void> {
  try {
    const pushSender = requirePort(context, 'pushSender');
    const [userSnapshot, tokens] = await Promise.all([
      context.collections.users.doc(message.recipientId).get(),
      getPushTokens(context).where('userId', '==', message.recipientId).get(),
    ]);
    const user = userSnapshot.data();
    if (user?.status !== 'active' || !user.notifications[message.kind] || tokens.empty) return;

    await recordPush(context, message);
    await Promise.all(
      tokens.docs.map(async (token) => {
        const outcome = await pushSender.send(token.data().token, message);
        if (outcome === 'invalidToken') await token.ref.delete();
      }),
    );
  } catch (error) {
    if (!isWriteConflict(error)) logger.error(`Could not send a ${message.kind} push`, error);
  }
}

/** Rejects with a write conflict when the push was already sent. */
async function recordPush(context: ServerContext, message: PushMessage): Promise<void> {
  await getCollection<{ deleteAt: Date }>(context.firestore, 'sentPushes')
    .doc(createKeyedHash(context, `${message.recipientId}:${message.id}`))
    .create({ deleteAt: new Date(context.ports.clock.getTime() + OPERATION_RECEIPT_LIFETIME_MS) });
}
