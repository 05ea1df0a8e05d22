import { FieldValue } from 'firebase-admin/firestore';
import type { MemberContext } from '../core/context';
import type { ParsedInput } from '../core/handlerTypes';

export async function acknowledgeMatch(
  { collections, userId }: MemberContext,
  { matchId }: ParsedInput<'acknowledgeMatch'>,
) {
  const match = await collections.matches.doc(matchId).get();
  if (match.data()?.unseenBy.includes(userId)) {
    await match.ref.update({ unseenBy: FieldValue.arrayRemove(userId) });
  }
  return {};
}
