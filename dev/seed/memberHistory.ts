import { getLocalDate } from '@daylit/domain/localDate';
import {
  EARNED_BADGE_TYPES,
  getEarnedBadgeId,
  type EarnedLevels,
} from '@daylit/domain/model/earnedBadges';
import { DAY_MS, getUtcDate } from '@daylit/domain/time';
import type { ServerContext } from '@daylit/functions/core/context';
import { syncMemberIndex } from '@daylit/functions/discovery/syncMemberIndex';

export interface MemberHistory {
  idleDays: number;
  earnedLevels: EarnedLevels;
}

/** Days before the last visit on which the member opened the app. */
const ACTIVE_DAY_OFFSETS = [6, 4, 3, 2, 1, 0];
/** Partway from each level to the next, so that progress bars have something to show. */
const QUALIFYING_NIGHTS_BY_LEVEL = [0, 18, 48];

/** Writes the state that months of visits and nightly badge runs would have left. */
export async function writeMemberHistory(
  context: ServerContext,
  userId: string,
  timeZone: string,
  { idleDays, earnedLevels }: MemberHistory,
): Promise<void> {
  const { collections, firestore, ports } = context;
  const now = ports.clock.getTime();
  const lastActiveAt = now - idleDays * DAY_MS;
  const activeDates = ACTIVE_DAY_OFFSETS.map((dayOffset) =>
    getLocalDate(lastActiveAt - dayOffset * DAY_MS, timeZone),
  );

  const batch = firestore.batch();
  batch.update(collections.users.doc(userId), { lastActiveAt, activeDates });
  for (const type of EARNED_BADGE_TYPES) {
    const level = earnedLevels[type];
    const qualifyingNights = QUALIFYING_NIGHTS_BY_LEVEL[level];
    if (!qualifyingNights) continue;
    const id = getEarnedBadgeId(userId, type);
    batch.set(collections.earnedBadges.doc(id), {
      id,
      userId,
      type,
      level,
      qualifyingNights,
      earnedAt: now - qualifyingNights * DAY_MS,
      revokedAt: null,
      lastEvaluatedDate: getUtcDate(now),
    });
  }
  await batch.commit();
  await syncMemberIndex(context, userId);
}
