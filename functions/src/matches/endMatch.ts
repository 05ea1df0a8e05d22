import { getMatchId } from '@daylit/domain/model/matching';
import { without } from 'es-toolkit';
import type { WriteBatch } from 'firebase-admin/firestore';
import type { MemberContext, ServerContext } from '../core/context';
import { iteratePages } from '../core/documents';
import type { ParsedInput } from '../core/handlerTypes';
import { commitOptimistically, updateIfUnchanged } from '../core/optimisticCommit';

const CONCURRENT_MATCH_COUNT = 25;

/**
 * Ends the match, if there is one, and removes it from the Matches list of `endedById`. An unmatch,
 * a block, a ban and a deletion all leave the same document, so the peer cannot tell them apart.
 */
export async function writeMatchEnd(
  context: ServerContext,
  batch: WriteBatch,
  matchId: string,
  endedById: string,
): Promise<void> {
  const snapshot = await context.collections.matches.doc(matchId).get();
  const match = snapshot.data();
  if (!match) return;

  updateIfUnchanged(batch, snapshot, {
    state: 'unmatched',
    listedFor: without(match.listedFor, endedById),
    unseenBy: [],
    lastMessage: null,
    endedAt: match.endedAt ?? context.ports.clock.getTime(),
  });
}

export function endMatch(context: ServerContext, matchId: string, endedById: string) {
  return commitOptimistically(context, (batch) =>
    writeMatchEnd(context, batch, matchId, endedById),
  );
}

/** Call after the member's status is stored and `syncMemberIndex` has run, so none can form. */
export async function endAllMatches(context: ServerContext, userId: string): Promise<void> {
  const query = context.collections.matches.where('listedFor', 'array-contains', userId);
  for await (const matches of iteratePages(query, CONCURRENT_MATCH_COUNT)) {
    await Promise.all(matches.map((match) => endMatch(context, match.id, userId)));
  }
}

export async function unmatchMember(context: MemberContext, input: ParsedInput<'unmatchMember'>) {
  await endMatch(context, getMatchId(context.userId, input.userId), context.userId);
  return {};
}
