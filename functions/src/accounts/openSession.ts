import { getActivityChanges } from '@daylit/domain/profile/activity';
import type { MemberContext } from '../core/context';
import type { ParsedInput } from '../core/handlerTypes';
import { syncMemberIndex } from '../discovery/syncMemberIndex';
import { applyRetainedSanctions } from '../safety/deletedMembers';

/** Records that the member opened the app. Most calls write nothing. */
export async function openSession(
  context: MemberContext,
  { timeZone }: ParsedInput<'openSession'>,
) {
  const { collections, user, userId, now } = context;
  // The app does not retry a createProfile that failed after its commit, so new members repeat this.
  if (user.lastActiveAt === user.createdAt) await applyRetainedSanctions(context, userId);

  const changes = getActivityChanges(user, timeZone, now);
  if (Object.keys(changes).length > 0) await collections.users.doc(userId).update(changes);
  if (changes.lastActiveAt !== undefined) await syncMemberIndex(context, userId);
  return {};
}
