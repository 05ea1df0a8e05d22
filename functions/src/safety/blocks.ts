import type { BlockedMember } from '@daylit/domain/contract/safety';
import { CHAT_LIMITS } from '@daylit/domain/limits/chat';
import { SAFETY_LIMITS } from '@daylit/domain/limits/safety';
import { getDirectedPairId, getMatchId } from '@daylit/domain/model/matching';
import type { Block } from '@daylit/domain/model/safety';
import { Refusal } from '@daylit/domain/refusal';
import type { WriteBatch } from 'firebase-admin/firestore';
import type { AccountContext, ServerContext } from '../core/context';
import { readQuery } from '../core/documents';
import type { ParsedInput } from '../core/handlerTypes';
import { commitOnce } from '../core/idempotency';
import { writeBlockExclusion } from '../discovery/seenLists';
import { endMatch, writeMatchEnd } from '../matches/endMatch';
import { assertRequesterExists, readExistingMember } from './memberTokens';

export function getBlockRef(context: ServerContext, blockerId: string, blockedId: string) {
  return context.collections.blocks.doc(getDirectedPairId(blockerId, blockedId));
}

/** An unknown id is blocked too, so neither the reply nor the block list shows who exists. */
export async function blockMember(context: AccountContext, input: ParsedInput<'blockMember'>) {
  const { userId: blockerId, now } = context;
  const { userId: blockedId, name: blockedName } = input;
  if (blockedId === blockerId) throw new Refusal('memberUnavailable');

  const blockRef = getBlockRef(context, blockerId, blockedId);
  const matchId = getMatchId(blockerId, blockedId);

  await commitOnce(context, async (batch) => {
    if ((await blockRef.get()).exists) return {};
    await assertRequesterExists(context, batch);
    const block: Block = { blockerId, blockedId, blockedName, createdAt: now };
    if (await readExistingMember(context, batch, blockedId)) {
      batch.create(blockRef, block);
      writeBlockExclusion(context, batch, block, 'add');
      // In the same commit, because the rules for messages and uploads check only the match.
      await writeMatchEnd(context, batch, matchId, blockerId);
    } else {
      const deleteAt = new Date(now + CHAT_LIMITS.endedMatchRetentionMs);
      batch.create(blockRef, { ...block, deleteAt });
    }
    return {};
  });
  // A match can form just before the commit. A replay can also follow an unblock and a new match.
  const isBlocked = (await blockRef.get()).exists;
  if (isBlocked) await endMatch(context, matchId, blockerId);
  return {};
}

export function unblockMember(context: AccountContext, input: ParsedInput<'unblockMember'>) {
  return commitOnce(context, async (batch) => {
    const block = (await getBlockRef(context, context.userId, input.userId).get()).data();
    if (block) writeBlockRemoval(context, batch, block);
    return {};
  });
}

export function writeBlockRemoval(context: ServerContext, batch: WriteBatch, block: Block): void {
  batch.delete(getBlockRef(context, block.blockerId, block.blockedId));
  if (!block.deleteAt) writeBlockExclusion(context, batch, block, 'remove');
}

/** Newest first. */
export async function listBlockedMembers(
  context: AccountContext,
  { cursor }: ParsedInput<'listBlockedMembers'>,
) {
  const { blockListPageSize } = SAFETY_LIMITS;
  const ownBlocks = context.collections.blocks
    .where('blockerId', '==', context.userId)
    .orderBy('createdAt', 'desc')
    .orderBy('blockedId')
    .limit(blockListPageSize);
  const pageQuery = cursor ? ownBlocks.startAfter(cursor.blockedAt, cursor.userId) : ownBlocks;
  const members = (await readQuery(pageQuery)).map(toBlockedMember);
  return { members, nextCursor: members[blockListPageSize - 1] ?? null };
}

export function toBlockedMember(block: Block): BlockedMember {
  return { userId: block.blockedId, name: block.blockedName, blockedAt: block.createdAt };
}
