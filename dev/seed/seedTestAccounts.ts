import type { ServerContext } from '@daylit/functions/core/context';
import { runJob } from '@daylit/functions/jobs';
import { grantCredits } from '../functions/grantCredits';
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

/** Requires the illustrated members, whom the test accounts are liked by and matched with. */
export async function seedTestAccounts(context: ServerContext): Promise<void> {
  await Promise.all([
    createIllustratedMember(context, SAM),
    createIllustratedMember(context, MAYA),
    createModerator(context),
  ]);
  await runJob(context, 'expirePhotos');
  await grantCredits(context, SAM.id, { extensions: 1, recovers: 1, boosts: 1 });
  for (const match of MATCHES) await seedMatch(context, match);
  for (const like of PENDING_LIKES) await seedLike(context, like);
}
