import { DAY_MS } from '@daylit/domain/time';
import type { ServerContext } from '@daylit/functions/core/context';
import { syncMemberIndex } from '@daylit/functions/discovery/syncMemberIndex';
import { runJob } from '@daylit/functions/jobs';
import { createIllustratedMember } from './createIllustratedMember';
import { seedMatch, seedLike } from './seedRelationships';
import { MATCHES, MAYA, PENDING_LIKES, SAM } from './testAccountData';
import { MODERATOR_ACCOUNT } from './testAccounts';

async function createModerator({ auth, collections, ports }: ServerContext): Promise<void> {
  const { uid } = await auth.createUser({ email: MODERATOR_ACCOUNT.email, emailVerified: true });
  await collections.roles
    .doc(uid)
    .set({ userId: uid, role: 'moderator', grantedAt: ports.clock.getTime() });
}

async function startSubscription(context: ServerContext, userId: string): Promise<void> {
  const now = context.ports.clock.getTime();
  await context.collections.entitlements.doc(userId).set({
    userId,
    subscribed: true,
    productId: 'daylit.plus.yearly',
    startedAt: now,
    expiresAt: now + 365 * DAY_MS,
    willRenew: true,
    lastWeeklyBoostAt: null,
  });
  await syncMemberIndex(context, userId);
}

/** Requires the illustrated members, whom the test accounts are liked by and matched with. */
export async function seedTestAccounts(context: ServerContext): Promise<void> {
  await Promise.all([
    createIllustratedMember(context, SAM),
    createIllustratedMember(context, MAYA),
    createModerator(context),
  ]);
  await runJob(context, 'expirePhotos');
  await context.collections.balances.doc(SAM.id).update({ extensions: 1, recovers: 1, boosts: 1 });
  await startSubscription(context, MAYA.id);
  for (const match of MATCHES) await seedMatch(context, match);
  for (const like of PENDING_LIKES) await seedLike(context, like);
}
