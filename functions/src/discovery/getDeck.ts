import type { Candidate } from '@daylit/domain/discovery/candidate';
import { rankCandidates, type ViewerHistory } from '@daylit/domain/discovery/ranking';
import type { StoredCard } from '@daylit/domain/discovery/storedCard';
import { DISCOVERY_LIMITS } from '@daylit/domain/limits/discovery';
import { flatten, isEqual } from 'es-toolkit';
import type { MemberContext } from '../core/context';
import type { ParsedInput } from '../core/handlerTypes';
import { readLikerCards } from './likeEviction';
import { createMemberCard, readStoredCards } from './memberCards';
import { readNearbyCandidates, type CandidatePage } from './nearbyCandidates';
import { repairMemberIndex } from './syncMemberIndex';
import { assertLivePhoto, readViewer, readViewerState } from './viewerState';

/** Ranks every nearby index entry in memory, then reads one card per winner to verify it. */
export async function getDeck(context: MemberContext, { excludedIds }: ParsedInput<'getDeck'>) {
  const { now } = context;
  const viewer = await readViewer(context);
  const [{ ownCard, history }, pages] = await Promise.all([
    readViewerState(context, excludedIds),
    readNearbyCandidates(context, viewer),
  ]);
  assertLivePhoto(ownCard, now);

  const indexed = flatten(pages.map((page) => page.candidates));
  const queue = rankCandidates(viewer, history, indexed, now).map(({ candidate }) => candidate);
  const [nearbyCards, distantCards] = await Promise.all([
    readVerifiedCards(context, queue, pages),
    readDistantSuperLikerCards(context, history, indexed),
  ]);

  const activeCards = [...nearbyCards, ...distantCards].filter((card) => card.status === 'active');
  const cardsById = new Map(activeCards.map((card) => [card.candidate.id, card]));
  const verified = [...cardsById.values()].map((card) => card.candidate);
  const winners = rankCandidates(viewer, history, verified, now).slice(
    0,
    DISCOVERY_LIMITS.deckSize,
  );
  const cards = winners.flatMap(({ candidate, isSuperLiker }) => {
    const card = cardsById.get(candidate.id);
    return card ? [createMemberCard(context, viewer, card, isSuperLiker)] : [];
  });
  return { cards: await Promise.all(cards) };
}

/**
 * Reads cards from the head of `queue` until a full deck of them agrees with the index. A stale
 * entry is repaired, and its card is returned too, so that it is ranked by its true values.
 */
async function readVerifiedCards(
  context: MemberContext,
  queue: readonly Candidate[],
  pages: readonly CandidatePage[],
): Promise<StoredCard[]> {
  const cards: StoredCard[] = [];
  let nextIndex = 0;
  let missingCount: number = DISCOVERY_LIMITS.deckSize;
  while (missingCount > 0 && nextIndex < queue.length) {
    const entries = queue.slice(nextIndex, nextIndex + missingCount);
    const cardsById = await readStoredCards(
      context,
      entries.map((entry) => entry.id),
    );
    const staleEntries = entries.filter(
      (entry) => !isEntryCurrent(entry, cardsById.get(entry.id), pages),
    );
    await Promise.all(
      staleEntries.map((entry) => repairMemberIndex(context, entry.id, findPageIds(pages, entry))),
    );
    cards.push(...cardsById.values());
    nextIndex += entries.length;
    missingCount = staleEntries.length;
  }
  return cards;
}

function isEntryCurrent(
  entry: Candidate,
  card: StoredCard | undefined,
  pages: readonly CandidatePage[],
): boolean {
  return (
    card !== undefined &&
    isEqual(card.candidate, entry) &&
    findPageIds(pages, entry).every((pageId) => card.pageIds.includes(pageId))
  );
}

function findPageIds(pages: readonly CandidatePage[], entry: Candidate): string[] {
  return pages.filter((page) => page.candidates.includes(entry)).map((page) => page.pageId);
}

/** Super likers are shown from any distance, so those outside the nearby pages are read by id. */
async function readDistantSuperLikerCards(
  context: MemberContext,
  { receivedLikes, swipedIds, blockedIds }: ViewerHistory,
  indexed: readonly Candidate[],
): Promise<StoredCard[]> {
  const likerIds = new Set<string>();
  for (const [likerId, { isSuper }] of receivedLikes) {
    if (isSuper && !swipedIds.has(likerId) && !blockedIds.has(likerId)) likerIds.add(likerId);
  }
  for (const candidate of indexed) likerIds.delete(candidate.id);
  const cardsById = await readLikerCards(context, [...likerIds]);
  return [...cardsById.values()];
}
