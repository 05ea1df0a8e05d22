import { onDocumentCreated } from 'firebase-functions/firestore';
import type { ContextProvider } from '../core/context';
import type { StoredMessage } from './collections';
import { handleNewMessage } from './handleNewMessage';

export function createChatFunctions(getContext: ContextProvider) {
  return {
    recordNewMessage: onDocumentCreated(
      { document: 'messages/{messageId}', retry: true },
      async ({ data }) => {
        if (data) await handleNewMessage(await getContext(), data.data() as StoredMessage);
      },
    ),
  };
}
