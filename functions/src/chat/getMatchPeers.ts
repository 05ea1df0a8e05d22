import type { MatchPeer } from '@daylit/domain/contract/chat';
import type { StoredCard } from '@daylit/domain/discovery/storedCard';
import { getMatchId, getPeerId } from '@daylit/domain/model/matching';
import type { MemberContext } from '../core/context';
import { readDocuments } from '../core/documents';
import type { ParsedInput } from '../core/handlerTypes';
import { listLiveCardPhotos, readStoredCards } from '../discovery/memberCards';
import { createRemoteImage } from '../photos/imageLinks';
import { isOwnActiveMatch } from './conversationAccess';

export async function getMatchPeers(
  context: MemberContext,
  { matchIds }: ParsedInput<'getMatchPeers'>,
) {
  const { collections, userId } = context;
  const matchRefs = matchIds.map((matchId) => collections.matches.doc(matchId));
  const peerIds = (await readDocuments(context, matchRefs))
    .map((snapshot) => snapshot.data())
    .filter((match) => isOwnActiveMatch(match, userId))
    .map((match) => getPeerId(match, userId));
  const cards = await readStoredCards(context, peerIds);
  const peers = [...cards.values()].map((card) => createMatchPeer(context, card));
  return { peers: await Promise.all(peers) };
}

async function createMatchPeer(context: MemberContext, card: StoredCard): Promise<MatchPeer> {
  const isAvailable = card.status === 'active';
  const [photo] = isAvailable ? listLiveCardPhotos(card, context.now) : [];
  return {
    matchId: getMatchId(context.userId, card.candidate.id),
    name: card.name,
    photo: photo ? await createRemoteImage(context, 'freshPhoto', photo) : null,
    badgeIds: isAvailable ? [...card.candidate.badgeIds] : [],
    isAvailable,
  };
}
