import type { Candidate } from '@daylit/domain/discovery/candidate';
import { isSuperLiker, selectDeck, type ViewerHistory } from '@daylit/domain/discovery/ranking';
import type { StoredCard } from '@daylit/domain/discovery/storedCard';
import { compact, flatten, isEqual, uniq } from 'es-toolkit';
import type { MemberContext } from '../core/context';
import type { ParsedInput } from '../core/handlerTypes';
import { readLikerCards } from './likeEviction';
import { createMemberCard, readStoredCards } from './memberCards';
import { readNearbyCandidates, type CandidatePage } from './nearbyCandidates';
import { repairMemberIndex } from './syncMemberIndex';
import { assertLivePhoto, readViewer, readViewerState } from './viewerState';

/**
 * Ranks every nearby index entry in memory, then reads one card per winner to verify it. A stale
 * entry is repaired and replaced by its card's values, and the deck is selected again.
 */
export async function getDeck(context: MemberContext, { excludedIds }: ParsedInput<'getDeck'>) {
  const viewer = await readViewer(context);
  const [{ ownCard, history }, pages] = await Promise.all([
    readViewerState(context, excludedIds),
    readNearbyCandidates(context, viewer),
  ]);
  assertLivePhoto(ownCard, context.now);

  let candidates = flatten(pages.map((page) => page.candidates));
  const cardsById = await readDistantSuperLikerCards(context, history, candidates);
  for (const card of cardsById.values()) candidates.push(card.candidate);

  for (;;) {
    const winners = selectDeck(viewer, history, candidates, context.now);
    const unreadIds = winners.map(({ id }) => id).filter((id) => !cardsById.has(id));
    for (const [id, card] of await readStoredCards(context, unreadIds)) cardsById.set(id, card);

    const staleIds = uniq(
      winners
        .filter((winner) => !isCurrent(winner, cardsById.get(winner.id), pages))
        .map(({ id }) => id),
    );
    if (staleIds.length === 0) {
      const cards = compact(winners.map(({ id }) => cardsById.get(id))).map((card) =>
        createMemberCard(context, viewer, card, isSuperLiker(history, card.candidate.id)),
      );
      return { cards: await Promise.all(cards) };
    }

    await Promise.all(staleIds.map((id) => repairMemberIndex(context, id, findPageIds(pages, id))));
    candidates = candidates.filter(({ id }) => !staleIds.includes(id));
    for (const card of staleIds.map((id) => cardsById.get(id))) {
      if (card?.status === 'active') candidates.push(card.candidate);
    }
  }
}

function isCurrent(
  winner: Candidate,
  card: StoredCard | undefined,
  pages: readonly CandidatePage[],
): boolean {
  if (!card || !isEqual(card.candidate, winner)) return false;
  const sourcePage = pages.find((page) => page.candidates.includes(winner));
  return sourcePage === undefined || card.pageIds.includes(sourcePage.pageId);
}

function findPageIds(pages: readonly CandidatePage[], userId: string): string[] {
  return pages
    .filter((page) => page.candidates.some(({ id }) => id === userId))
    .map((page) => page.pageId);
}

/** Super likers are shown from any distance, so those outside the nearby pages are read by id. */
function readDistantSuperLikerCards(
  context: MemberContext,
  { receivedLikes, swipedIds, blockedIds }: ViewerHistory,
  nearbyCandidates: readonly Candidate[],
): Promise<Map<string, StoredCard>> {
  const likerIds = new Set<string>();
  for (const [likerId, { isSuper }] of receivedLikes) {
    if (isSuper && !swipedIds.has(likerId) && !blockedIds.has(likerId)) likerIds.add(likerId);
  }
  for (const candidate of nearbyCandidates) likerIds.delete(candidate.id);
  return readLikerCards(context, [...likerIds]);
}
