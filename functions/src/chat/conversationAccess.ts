import { getPeerId, type Match } from '@daylit/domain/model/matching';
import { Refusal } from '@daylit/domain/refusal';
import type { DocumentSnapshot } from 'firebase-admin/firestore';
import type { AccountContext } from '../core/context';

export function isOwnActiveMatch(match: Match | undefined, userId: string): match is Match {
  return match?.state === 'active' && match.userIds.includes(userId);
}

export async function isPeerActive(context: AccountContext, match: Match): Promise<boolean> {
  const peer = await context.collections.users.doc(getPeerId(match, context.userId)).get();
  return peer.data()?.status === 'active';
}

/** The rules' test for a text message. Ended, foreign and non-existent matches get one refusal. */
export async function requireOpenConversation(
  context: AccountContext,
  matchId: string,
): Promise<DocumentSnapshot<Match>> {
  const snapshot = await context.collections.matches.doc(matchId).get();
  const match = snapshot.data();
  if (!isOwnActiveMatch(match, context.userId)) throw new Refusal('conversationEnded');
  if (!(await isPeerActive(context, match))) throw new Refusal('peerUnavailable');
  return snapshot;
}
