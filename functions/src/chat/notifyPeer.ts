import { getPeerId, type Match } from '@daylit/domain/model/matching';
import type { PushMessage } from '@daylit/domain/push';
import type { ServerContext } from '../core/context';
import { sendPush } from '../notifications/sendPush';

/** Sends a push, titled with the name of `senderId`, to the other member of `match`. */
export async function notifyPeer(
  context: ServerContext,
  match: Match,
  senderId: string,
  content: Pick<PushMessage, 'id' | 'kind' | 'body'>,
): Promise<void> {
  const sender = (await context.collections.cards.doc(senderId).get()).data();
  if (sender?.status !== 'active') return;
  await sendPush(context, {
    ...content,
    recipientId: getPeerId(match, senderId),
    title: sender.name,
    matchId: match.id,
  });
}
