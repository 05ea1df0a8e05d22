import { getRevocationEnd } from '@daylit/domain/earnedBadges/criteria';
import { EARNED_BADGE_LIMITS } from '@daylit/domain/limits/earnedBadges';
import type { Match } from '@daylit/domain/model/matching';
import { compact, groupBy, mapValues, unionBy } from 'es-toolkit';
import type { ServerContext } from '../core/context';
import { readQuery } from '../core/documents';
import { getReports } from '../safety/collections';

/** The recently active matches of every member whose id is within the inclusive range. */
export async function readRecentMatches(
  context: ServerContext,
  [minUserId, maxUserId]: [string, string],
  now: number,
): Promise<Match[]> {
  const readMatchesBy = (field: 'firstUserId' | 'secondUserId') =>
    readQuery(
      context.collections.matches
        .where(field, '>=', minUserId)
        .where(field, '<=', maxUserId)
        .where('lastActivityAt', '>=', now - EARNED_BADGE_LIMITS.conversationWindowMs)
        .orderBy(field)
        .orderBy('lastActivityAt'),
    );
  const [asFirst, asSecond] = await Promise.all([
    readMatchesBy('firstUserId'),
    readMatchesBy('secondUserId'),
  ]);
  return unionBy(asFirst, asSecond, (match) => match.id);
}

/** By user id, for those of up to `MAX_IN_FILTER_VALUES` members who have an upheld report. */
export async function readRevocationEnds(
  context: ServerContext,
  userIds: string[],
): Promise<Record<string, number>> {
  const reports = await readQuery(
    getReports(context).where('reportedId', 'in', userIds).where('state', '==', 'actioned'),
  );
  return mapValues(
    groupBy(reports, (report) => report.reportedId),
    (memberReports) => getRevocationEnd(compact(memberReports.map((report) => report.decidedAt))),
  );
}
