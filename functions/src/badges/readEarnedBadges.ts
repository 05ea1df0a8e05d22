import {
  EARNED_BADGE_TYPES,
  getEarnedBadgeId,
  type EarnedBadge,
} from '@daylit/domain/model/earnedBadges';
import { compact } from 'es-toolkit';
import type { ServerContext } from '../core/context';
import { readDocuments } from '../core/documents';

export async function readEarnedBadges(
  context: ServerContext,
  userId: string,
): Promise<EarnedBadge[]> {
  const refs = EARNED_BADGE_TYPES.map((type) =>
    context.collections.earnedBadges.doc(getEarnedBadgeId(userId, type)),
  );
  const snapshots = await readDocuments(context, refs);
  return compact(snapshots.map((snapshot) => snapshot.data()));
}
