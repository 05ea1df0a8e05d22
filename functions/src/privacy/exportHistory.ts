import { decodeMessage } from '@daylit/domain/model/messages';
import { omit, pick } from 'es-toolkit';
import { FieldPath, type Query } from 'firebase-admin/firestore';
import { getMessages, type StoredMessage } from '../chat/collections';
import type { MemberContext } from '../core/context';
import type { ParsedInput } from '../core/handlerTypes';

export const EXPORT_PAGE_SIZE = 1000;

/** Exports what the member did. Other members' swipes, messages and answers are theirs. */
export function exportHistory(
  context: MemberContext,
  { section, cursor }: ParsedInput<'exportHistory'>,
) {
  const { collections, userId } = context;
  switch (section) {
    case 'swipes':
      return readPage(
        collections.swipes.where('fromId', '==', userId).orderBy(FieldPath.documentId()),
        cursor,
        (swipe) => pick(swipe, ['toId', 'kind', 'createdAt', 'rewound']),
      );
    case 'matches':
      return readPage(
        collections.matches
          .where('userIds', 'array-contains', userId)
          .orderBy(FieldPath.documentId()),
        cursor,
        (match) => pick(match, ['id', 'state', 'createdAt']),
      );
    case 'messages':
      return readPage(
        getMessages(context).where('senderId', '==', userId).orderBy(FieldPath.documentId()),
        cursor,
        exportMessage,
      );
  }
}

function exportMessage(storedMessage: StoredMessage): object {
  const message = decodeMessage(storedMessage);
  return message.kind === 'game' ? omit(message, ['answers']) : message;
}

async function readPage<Model>(
  query: Query<Model>,
  cursor: string | null,
  toRecord: (document: Model) => object,
) {
  const remaining = cursor === null ? query : query.startAfter(cursor);
  const { docs } = await remaining.limit(EXPORT_PAGE_SIZE).get();
  return {
    records: docs.map((document) => toRecord(document.data())),
    nextCursor: docs[EXPORT_PAGE_SIZE - 1]?.id ?? null,
  };
}
