import { CHAT_LIMITS } from '@daylit/domain/limits/chat';
import { getDirectedPairId, getMatchId } from '@daylit/domain/model/matching';
import type { Block } from '@daylit/domain/model/safety';
import { Refusal } from '@daylit/domain/refusal';
import { orderBy } from 'es-toolkit';
import type { WriteBatch } from 'firebase-admin/firestore';
import type { AccountContext, ServerContext } from '../core/context';
import { readQuery } from '../core/documents';
import type { ParsedInput } from '../core/handlerTypes';
import { commitOnce } from '../core/idempotency';
import { writeBlockExclusion } from '../discovery/seenLists';
import { endMatch } from '../matches/endMatch';
import { assertRequesterExists, readExistingMember } from './memberTokens';

export function getBlockRef(context: ServerContext, blockerId: string, blockedId: string) {
  return context.collections.blocks.doc(getDirectedPairId(blockerId, blockedId));
}

/** An unknown id is blocked too, so neither the reply nor the block list shows who exists. */
export async function blockMember(context: AccountContext, input: ParsedInput<'blockMember'>) {
  const { userId: blockerId, now } = context;
  const { userId: blockedId, name: blockedName } = input;
  if (blockedId === blockerId) throw new Refusal('memberUnavailable');

  await commitOnce(context, async (batch) => {
    const blockRef = getBlockRef(context, blockerId, blockedId);
    if ((await blockRef.get()).exists) return {};
    await assertRequesterExists(context, batch);
    const block: Block = { blockerId, blockedId, blockedName, createdAt: now };
    if (await readExistingMember(context, batch, blockedId)) {
      batch.create(blockRef, block);
      writeBlockExclusion(context, batch, block, 'add');
    } else {
      const deleteAt = new Date(now + CHAT_LIMITS.endedMatchRetentionMs);
      batch.create(blockRef, { ...block, deleteAt });
    }
    return {};
  });
  await endMatch(context, getMatchId(blockerId, blockedId), blockerId);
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
export async function readBlockedMembers(context: ServerContext, blockerId: string) {
  const blocks = await readQuery(context.collections.blocks.where('blockerId', '==', blockerId));
  return orderBy(blocks, ['createdAt'], ['desc']).map((block) => ({
    userId: block.blockedId,
    name: block.blockedName,
    blockedAt: block.createdAt,
  }));
}
