import { hashString } from '@daylit/domain/catalog/hashString';
import { getDistanceKm, snapPosition } from '@daylit/domain/geo/position';
import { DISCOVERY_LIMITS } from '@daylit/domain/limits/discovery';
import { getPeerId, isActiveLike, type Swipe, type SwipeKind } from '@daylit/domain/model/matching';
import type { FreshPhoto } from '@daylit/domain/model/photos';
import type { User } from '@daylit/domain/model/user';
import { Refusal } from '@daylit/domain/refusal';
import type { ServerContext } from '@daylit/functions/core/context';
import { syncMemberIndex } from '@daylit/functions/discovery/syncMemberIndex';
import { sortBy } from 'es-toolkit';
import { callAsMember } from './memberOperations';
import { returnsLikes } from './memberTraits';
import { areCompatible, findSeedMember, SEED_MEMBERS, type SeedMember } from './seedMembers';
import { answerOpenGames, hasSentMessage, writeMessages, type SeedMessage } from './seedMessages';
import { MAYA, SAM } from './testAccountData';

const NEWCOMER_LIKE_COUNT = 3;

/** A refusal is expected when the sender is out of likes, blocked, sanctioned or not seeded. */
async function trySwipe(context: ServerContext, fromId: string, toId: string, kind: SwipeKind) {
  try {
    await callAsMember(context, fromId, 'sendSwipe', { toId, kind });
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
  }
}

/** Repeatable for `user`, so a second photo or a redelivered event adds no further likes. */
function selectLikers(user: User): SeedMember[] {
  const candidates = SEED_MEMBERS.filter((member) => {
    const distanceKm = getDistanceKm(user.location, snapPosition(member.city.lat, member.city.lng));
    return distanceKm <= DISCOVERY_LIMITS.nearbyKm && areCompatible(member, user);
  });
  return sortBy(candidates, [(member) => hashString(user.id + member.id)]).slice(
    0,
    NEWCOMER_LIKE_COUNT,
  );
}

/** Most illustrated members return a like. */
export async function reactToSwipe(context: ServerContext, swipe: Swipe): Promise<void> {
  const recipient = findSeedMember(swipe.toId);
  if (!recipient || !returnsLikes(recipient) || !isActiveLike(swipe) || swipe.matched) return;
  await trySwipe(context, recipient.id, swipe.fromId, 'like');
}

/** A few nearby illustrated members like a newcomer, the first of them with a super like. */
export async function reactToFreshPhoto(
  context: ServerContext,
  { userId }: Pick<FreshPhoto, 'userId'>,
): Promise<void> {
  if (findSeedMember(userId) || userId === SAM.id || userId === MAYA.id) return;
  const user = (await context.collections.users.doc(userId).get()).data();
  if (!user) return;
  // The photo commits before the card is updated, and a swipe needs the updated card.
  await syncMemberIndex(context, userId);
  for (const [index, liker] of selectLikers(user).entries()) {
    if (index === 0) await trySwipe(context, liker.id, userId, 'super');
    // Refused after a super like; sent instead when the liker has no super like left.
    await trySwipe(context, liker.id, userId, 'like');
  }
}

/** An illustrated member who has not yet written in the conversation answers with their `reply`. */
export async function reactToMessage(
  context: ServerContext,
  { channelId, senderId }: Pick<SeedMessage, 'channelId' | 'senderId'>,
): Promise<void> {
  const match = (await context.collections.matches.doc(channelId).get()).data();
  if (match?.state !== 'active') return;
  const recipient = findSeedMember(getPeerId(match, senderId));
  if (!recipient) return;
  await answerOpenGames(context, channelId, recipient.id);
  if (await hasSentMessage(context, channelId, recipient.id)) return;
  // Clients stamp messages with Firestore's clock, which the dev clock does not move.
  await writeMessages(context, [
    {
      id: `${channelId}-reply`,
      channelId,
      senderId: recipient.id,
      text: recipient.reply,
      sentAt: Date.now(),
    },
  ]);
}
