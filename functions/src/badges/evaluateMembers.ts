import { applyEarnedLevels } from '@daylit/domain/discovery/storedCard';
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
import type { Match } from '@daylit/domain/model/matching';
import type { User } from '@daylit/domain/model/user';
import { chunk, isEqual, zip } from 'es-toolkit';
import type { DocumentSnapshot, WriteBatch } from 'firebase-admin/firestore';
import { readDocuments } from '../core/documents';
import type { JobContext } from '../core/job';
import { commitOptimistically, writeIfUnchanged } from '../core/optimisticCommit';
import { writeCard } from '../discovery/syncMemberIndex';
import { readRevocationEnds } from './badgeFacts';
import { listEarnedBadgeRefs } from './readEarnedBadges';

/** Applies tonight to the badges and cards of up to `MAX_IN_FILTER_VALUES` members. Safe to repeat. */
export function evaluateMembers(
  context: JobContext,
  users: User[],
  recentMatches: readonly Match[],
): Promise<void> {
  const { now } = context;
  const userIds = users.map((user) => user.id);
  const cardRefs = userIds.map((userId) => context.collections.cards.doc(userId));

  return commitOptimistically(context, async (batch) => {
    const [cardSnapshots, allBadgeSnapshots] = await Promise.all([
      readDocuments(context, cardRefs),
      readDocuments(context, listEarnedBadgeRefs(context, userIds)),
    ]);
    // Read after the badges, so that a simultaneous revocation fails their precondition.
    const revocationEnds = await readRevocationEnds(context, userIds);

    const members = zip(users, cardSnapshots, chunk(allBadgeSnapshots, EARNED_BADGE_TYPES.length));
    for (const [user, snapshot, badgeSnapshots] of members) {
      const card = snapshot.data();
      // Only a deleted member has no card.
      if (!card) continue;
      const localDate = getLocalDate(now, user.timeZone);
      const revocationEndsAt = revocationEnds[user.id] ?? 0;
      const outcomes = {
        active: evaluateActive(user.activeDates, localDate),
        engaged: evaluateEngaged(countReplies(user.id, recentMatches, now)),
        respectful: evaluateRespectful({ ...user, revocationEndsAt }, localDate, now),
      };
      const levels = getEarnedLevels(
        zip(EARNED_BADGE_TYPES, badgeSnapshots).map(([type, badgeSnapshot]) =>
          writeBadge(batch, badgeSnapshot, { userId: user.id, type, outcome: outcomes[type], now }),
        ),
      );
      if (isEqual(levels, card.earnedLevels)) continue;
      await writeCard(context, batch, { snapshot, content: applyEarnedLevels(card, levels) });
    }
  });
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
