import { getMessages } from '@daylit/functions/chat/collections';
import { handleNewMessage } from '@daylit/functions/chat/handleNewMessage';
import { randomUUID } from 'node:crypto';
import { buildTextMessage } from '../../../dev/seed/seedMessages';
import { createMatchedPair } from '../../support/chatFixtures';
import { createTestServer } from '../../support/createTestServer';

/** A server with Sam and Maya matched. */
export async function createChat(mayaOptions = {}) {
  const server = createTestServer();
  const { context } = server;
  const { sam, maya, matchId } = await createMatchedPair(server, mayaOptions);

  /** Stores a text message without running the trigger, and returns its id. */
  async function storeText(sender, sentAt: number, text = 'Hello') {
    const id = randomUUID();
    const message = buildTextMessage({ id, channelId: matchId, senderId: sender.id, text, sentAt });
    await getMessages(context).doc(id).set(message);
    return id;
  }

  const readMessage = (messageId: string) => server.readDocument(`messages/${messageId}`);
  return {
    server,
    sam,
    maya,
    matchId,
    storeText,
    readMessage,
    readMatch: () => server.readDocument(`matches/${matchId}`),
    runTrigger: async (messageId: string) =>
      handleNewMessage(context, await readMessage(messageId)),
  };
}
