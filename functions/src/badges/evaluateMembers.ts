import {
  countReplies,
  evaluateActive,
  evaluateEngaged,
  evaluateRespectful,
  type NightOutcome,
} from '@daylit/domain/earnedBadges/criteria';
import { getEarnedLevels } from '@daylit/domain/earnedBadges/levels';
import { applyNight, createUnearnedBadge } from '@daylit/domain/earnedBadges/progression';
import { getLocalDate } from '@daylit/domain/localDate';
import {
  EARNED_BADGE_TYPES,
  type EarnedBadge,
  type EarnedBadgeType,
} from '@daylit/domain/model/earnedBadges';
import type { User } from '@daylit/domain/model/user';
import { chunk, isEqual, zip } from 'es-toolkit';
import type { DocumentSnapshot, WriteBatch } from 'firebase-admin/firestore';
import { readDocuments } from '../core/documents';
import type { JobContext } from '../core/job';
import { commitOptimistically, writeIfUnchanged } from '../core/optimisticCommit';
import { readStoredCards } from '../discovery/memberCards';
import { syncMemberIndexes } from '../discovery/syncMemberIndex';
import { readRecentMatches, readRevocationEnds } from './badgeFacts';
import { listEarnedBadgeRefs } from './readEarnedBadges';

/** Applies tonight to the badges of at most `MAX_IN_FILTER_VALUES` members. Safe to repeat. */
export async function evaluateMembers(context: JobContext, users: User[]): Promise<void> {
  const outdatedCardIds = await commitOptimistically(context, (batch) =>
    writeBadges(context, batch, users),
  );
  if (outdatedCardIds.length > 0) await syncMemberIndexes(context, outdatedCardIds);
}

/** Returns the members whose card shows other levels, also if an interrupted run changed them. */
async function writeBadges(context: JobContext, batch: WriteBatch, users: User[]) {
  const { now } = context;
  const userIds = users.map((user) => user.id);
  // Read before the reports, so that a simultaneous revocation fails the precondition.
  const snapshots = await readDocuments(context, listEarnedBadgeRefs(context, userIds));
  const [cardsById, matches, revocationEnds] = await Promise.all([
    readStoredCards(context, userIds),
    readRecentMatches(context, userIds, now),
    readRevocationEnds(context, userIds),
  ]);

  const outdatedCardIds: string[] = [];
  for (const [user, badgeSnapshots] of zip(users, chunk(snapshots, EARNED_BADGE_TYPES.length))) {
    const card = cardsById.get(user.id);
    // Only a deleted member has no card.
    if (!card) continue;
    const localDate = getLocalDate(now, user.timeZone);
    const revocationEndsAt = revocationEnds[user.id] ?? 0;
    const outcomes = {
      active: evaluateActive(user.activeDates, localDate),
      engaged: evaluateEngaged(countReplies(user.id, matches, now)),
      respectful: evaluateRespectful({ ...user, revocationEndsAt }, localDate, now),
    };
    const badges = zip(EARNED_BADGE_TYPES, badgeSnapshots).map(([type, snapshot]) =>
      writeBadge(batch, snapshot, { userId: user.id, type, outcome: outcomes[type], now }),
    );
    if (!isEqual(getEarnedLevels(badges), card.earnedLevels)) outdatedCardIds.push(user.id);
  }
  return outdatedCardIds;
}

function writeBadge(
  batch: WriteBatch,
  snapshot: DocumentSnapshot<EarnedBadge>,
  night: { userId: string; type: EarnedBadgeType; outcome: NightOutcome; now: number },
): EarnedBadge {
  const storedBadge = snapshot.data() ?? createUnearnedBadge(night.userId, night.type);
  const changes = applyNight(storedBadge, night.outcome, night.now);
  const badge = { ...storedBadge, ...changes };
  if (changes) writeIfUnchanged(batch, snapshot, badge);
  return badge;
}
