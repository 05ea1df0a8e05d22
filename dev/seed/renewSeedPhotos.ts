import { hasLivePhoto } from '@daylit/domain/discovery/candidate';
import type { ServerContext } from '@daylit/functions/core/context';
import { forEachAsync } from 'es-toolkit';
import { writeMemberHistory } from './memberHistory';
import { captureFreshPhoto } from './memberOperations';
import { getHistory } from './memberTraits';
import { renderPortrait } from './seedImages';
import { SEED_CONCURRENCY, SEED_MEMBERS, type SeedMember } from './seedMembers';

async function renewMemberPhoto(context: ServerContext, member: SeedMember): Promise<void> {
  const { id, appearance, city } = member;
  const now = context.ports.clock.getTime();
  const card = (await context.collections.cards.doc(id).get()).data();
  if (card?.status !== 'active' || hasLivePhoto(card.candidate, now)) return;

  await captureFreshPhoto(
    context,
    id,
    await renderPortrait({ seed: id, appearance, variant: now }),
  );
  await writeMemberHistory(context, id, city.timeZone, getHistory(member));
}

/** Gives each illustrated member without a live photo a new one, so the deck survives a clock change. */
export function renewSeedPhotos(context: ServerContext): Promise<void> {
  return forEachAsync(SEED_MEMBERS, (member) => renewMemberPhoto(context, member), {
    concurrency: SEED_CONCURRENCY,
  });
}
