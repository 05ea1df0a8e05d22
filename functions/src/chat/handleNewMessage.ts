import { GAME_NAMES } from '@daylit/domain/chat/games';
import { decodeMessage } from '@daylit/domain/model/messages';
import type { ServerContext } from '../core/context';
import type { StoredMessage } from './collections';
import { notifyPeer } from './notifyPeer';
import { updateMatchActivity } from './updateMatchActivity';

/** The push carries no message text, because push services and lock screens would expose it. */
export async function handleNewMessage(
  context: ServerContext,
  message: StoredMessage,
): Promise<void> {
  const match = await updateMatchActivity(context, decodeMessage(message));
  if (!match) return;
  const isGame = message.kind === 'game';
  await notifyPeer(context, match, message.senderId, {
    id: `message-${message.id}`,
    kind: isGame ? 'game' : 'message',
    body: isGame ? `Wants to play ${GAME_NAMES[message.game]}.` : 'Sent you a message.',
  });
}
