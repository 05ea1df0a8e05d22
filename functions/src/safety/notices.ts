import type { Announcement } from '@daylit/domain/model/safety';
import { isRestrictionNotice } from '@daylit/domain/safety/restrictions';
import type { WriteBatch } from 'firebase-admin/firestore';
import type { AccountContext, RequestContext, ServerContext } from '../core/context';
import type { ParsedInput } from '../core/handlerTypes';
import { getNotices } from './collections';
import { isMemberToken } from './memberTokens';

/** `sourceId` is the id of the report or image that the announcement is about. */
export function getAnnouncementRef(
  context: ServerContext,
  kind: Announcement['kind'],
  sourceId: string,
) {
  return getNotices(context).doc(`${kind}_${sourceId}`);
}

/** Writes nothing for a deleted member. */
export function writeAnnouncement(
  context: RequestContext,
  batch: WriteBatch,
  { userId, sourceId }: { userId: string; sourceId: string },
  announcement: Announcement,
): void {
  if (isMemberToken(userId)) return;
  const noticeRef = getAnnouncementRef(context, announcement.kind, sourceId);
  batch.set(noticeRef, { ...announcement, id: noticeRef.id, userId, createdAt: context.now });
}

/** Succeeds without effect for a restriction, a missing notice or another member's notice. */
export async function acknowledgeNotice(
  context: AccountContext,
  { noticeId }: ParsedInput<'acknowledgeNotice'>,
) {
  const snapshot = await getNotices(context).doc(noticeId).get();
  const notice = snapshot.data();
  if (notice?.userId === context.userId && !isRestrictionNotice(notice)) {
    await snapshot.ref.delete();
  }
  return {};
}
