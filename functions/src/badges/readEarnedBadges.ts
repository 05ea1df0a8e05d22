import {
  EARNED_BADGE_TYPES,
  getEarnedBadgeId,
  type EarnedBadge,
} from '@daylit/domain/model/earnedBadges';
import type { ServerContext } from '../core/context';
import { readExistingDocuments } from '../core/documents';

/** Ordered by `userIds`, then by `EARNED_BADGE_TYPES`. */
export function listEarnedBadgeRefs({ collections }: ServerContext, userIds: readonly string[]) {
  return userIds.flatMap((userId) =>
    EARNED_BADGE_TYPES.map((type) => collections.earnedBadges.doc(getEarnedBadgeId(userId, type))),
  );
}

export function readEarnedBadges(context: ServerContext, userId: string): Promise<EarnedBadge[]> {
  return readExistingDocuments(context, listEarnedBadgeRefs(context, [userId]));
}
