import type { ServerContext } from '@daylit/functions/core/context';
import { forEachAsync } from 'es-toolkit';
import { createIllustratedMember } from './createIllustratedMember';
import { getAlbumScenes, getHistory, getHomePosition, getPhotoAgesInDays } from './memberTraits';
import { seedCases } from './seedCases';
import { SEED_CONCURRENCY, SEED_MEMBERS, type SeedMember } from './seedMembers';
import { seedTestAccounts } from './seedTestAccounts';
import { MODERATOR_ACCOUNT } from './testAccounts';

function createSeedMember(context: ServerContext, member: SeedMember): Promise<void> {
  return createIllustratedMember(context, {
    ...member,
    position: getHomePosition(member),
    timeZone: member.city.timeZone,
    photoAgesInDays: getPhotoAgesInDays(member),
    albumScenes: getAlbumScenes(member),
    history: getHistory(member),
  });
}

/** Requires an empty database. */
export async function seedDatabase(context: ServerContext): Promise<void> {
  await forEachAsync(SEED_MEMBERS, (member) => createSeedMember(context, member), {
    concurrency: SEED_CONCURRENCY,
  });
  await seedTestAccounts(context);
  const moderator = await context.auth.getUserByEmail(MODERATOR_ACCOUNT.email);
  await seedCases(context, moderator.uid);
}
