import { getRevocationEnd } from '@daylit/domain/earnedBadges/criteria';
import { EARNED_BADGE_LIMITS } from '@daylit/domain/limits/earnedBadges';
import type { Match } from '@daylit/domain/model/matching';
import { compact, groupBy, mapValues } from 'es-toolkit';
import type { ServerContext } from '../core/context';
import { readQuery } from '../core/documents';
import { getReports } from '../safety/collections';

// Both functions take at most `MAX_IN_FILTER_VALUES` user ids.

export function readRecentMatches(
  context: ServerContext,
  userIds: string[],
  now: number,
): Promise<Match[]> {
  return readQuery(
    context.collections.matches
      .where('listedFor', 'array-contains-any', userIds)
      .where('lastActivityAt', '>=', now - EARNED_BADGE_LIMITS.conversationWindowMs)
      .orderBy('lastActivityAt', 'desc'),
  );
}

/** By user id, for the members who have an upheld report. */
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
