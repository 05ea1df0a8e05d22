import { getEarnedBadgeId } from '@daylit/domain/model/earnedBadges';
import type { ServerContext } from '../core/context';
import { commitOptimistically, updateIfUnchanged } from '../core/optimisticCommit';
import { readRevocationEnds } from './badgeFacts';

/** Revokes or restores Respectful to agree with the member's upheld reports. Safe to repeat. */
export function syncRespectfulBadge(context: ServerContext, userId: string): Promise<void> {
  const badgeRef = context.collections.earnedBadges.doc(getEarnedBadgeId(userId, 'respectful'));
  return commitOptimistically(context, async (batch) => {
    const snapshot = await badgeRef.get();
    const badge = snapshot.data();
    if (!badge || badge.level === 0) return;

    const now = context.ports.clock.getTime();
    const revocationEnds = await readRevocationEnds(context, [userId]);
    const isRevoked = now < (revocationEnds[userId] ?? 0);
    updateIfUnchanged(batch, snapshot, { revokedAt: isRevoked ? (badge.revokedAt ?? now) : null });
  });
}
