import {
  isEarliestMessage,
  listActivities,
  summarizeActivities,
} from '@daylit/domain/chat/matchActivity';
import { getPeerId, type Match } from '@daylit/domain/model/matching';
import { decodeMessage, type Message } from '@daylit/domain/model/messages';
import { Timestamp } from 'firebase-admin/firestore';
import type { ServerContext } from '../core/context';
import { readQuery } from '../core/documents';
import { commitOptimistically, updateIfUnchanged } from '../core/optimisticCommit';
import { getMessages } from './collections';

/**
 * Records `message` in its match's preview and reply times. Idempotent, and independent of the
 * order of calls. Resolves to the match, or to undefined if it has ended and was left unchanged.
 */
export function updateMatchActivity(
  context: ServerContext,
  message: Message,
): Promise<Match | undefined> {
  return commitOptimistically(context, async (batch) => {
    const snapshot = await context.collections.matches.doc(message.channelId).get();
    const match = snapshot.data();
    if (match?.state !== 'active') return undefined;

    // A reply that was recorded before this message could not be recognized as a reply then.
    const replies = isEarliestMessage(match, message)
      ? await readEarliestReplies(context, match, message)
      : [];
    const activities = [message, ...replies].flatMap((item) => listActivities(item, match));
    updateIfUnchanged(batch, snapshot, summarizeActivities(match, activities));
    return match;
  });
}

/** The peer's first message after `message`, and the first game that the peer answered. */
async function readEarliestReplies(
  context: ServerContext,
  match: Match,
  { senderId, createdAt }: Message,
): Promise<Message[]> {
  const conversation = getMessages(context).where('channelId', '==', match.id);
  const earliestReplyTime = Timestamp.fromMillis(createdAt + 1);
  const results = await Promise.all([
    readQuery(
      conversation
        .where('senderId', '==', getPeerId(match, senderId))
        .where('createdAt', '>=', earliestReplyTime)
        .orderBy('createdAt')
        .limit(1),
    ),
    readQuery(
      conversation
        .where('senderId', '==', senderId)
        .where('answeredAt', '>=', earliestReplyTime)
        .orderBy('answeredAt')
        .limit(1),
    ),
  ]);
  return results.flat().map(decodeMessage);
}
