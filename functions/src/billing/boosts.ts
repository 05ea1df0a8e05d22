import { hasWeeklyBoost } from '@daylit/domain/billing/weeklyBoost';
import { BOOST_LIMITS } from '@daylit/domain/limits/billing';
import type { Entitlement } from '@daylit/domain/model/billing';
import { Refusal } from '@daylit/domain/refusal';
import type { DocumentSnapshot, WriteBatch } from 'firebase-admin/firestore';
import type { MemberContext } from '../core/context';
import { readDocuments, requireData } from '../core/documents';
import type { ParsedInput } from '../core/handlerTypes';
import { commitOnce } from '../core/idempotency';
import { updateIfUnchanged } from '../core/optimisticCommit';
import { parseReceivedLikes, readLikerPages } from '../discovery/likerLists';
import { syncMemberIndex } from '../discovery/syncMemberIndex';
import { assertLivePhoto } from '../discovery/viewerState';
import { queryLedgerEntries } from './purchaseLedger';
import { readLatestBoost } from './readLatestBoost';
import { spendCredit } from './spendCredit';

export async function startBoost(context: MemberContext) {
  const result = await commitOnce(context, (batch) => writeBoost(context, batch));
  await syncMemberIndex(context, context.userId);
  return result;
}

async function writeBoost(context: MemberContext, batch: WriteBatch) {
  const { collections, userId, now } = context;
  const [balance, entitlement, card] = await readDocuments(context, [
    collections.balances.doc(userId),
    collections.entitlements.doc(userId),
    collections.cards.doc(userId),
  ]);
  // Read after the balance, so that the loser of a race is refused as `boostRunning`.
  const latestBoost = await readLatestBoost(context, userId);
  const previousEnd = latestBoost?.endsAt ?? 0;
  if (now < previousEnd) throw new Refusal('boostRunning', { retryAfterMs: previousEnd - now });
  if (context.user.incognito) throw new Refusal('boostWhileIncognito');
  assertLivePhoto(card.data(), now);

  if (hasWeeklyBoost(entitlement.data(), now)) {
    await spendWeeklyBoost(context, batch, entitlement);
  } else {
    spendCredit(batch, balance, 'boosts');
  }

  // Simultaneous requests derive the same id, so only one of them can create the boost.
  const boostId = `${userId}_${previousEnd}`;
  const endsAt = now + BOOST_LIMITS.durationMs;
  batch.create(collections.boosts.doc(boostId), { id: boostId, userId, startsAt: now, endsAt });
  return { boostId, endsAt };
}

async function spendWeeklyBoost(
  context: MemberContext,
  batch: WriteBatch,
  entitlement: DocumentSnapshot<Entitlement>,
): Promise<void> {
  const { userId, now } = context;
  // The store's clock sets `startedAt`, and it may run ahead of the server's.
  const lastWeeklyBoostAt = Math.max(now, requireData(entitlement).startedAt);
  const subscriptions = await queryLedgerEntries(context, { userId, benefit: 'plus' }).get();
  updateIfUnchanged(batch, entitlement, { lastWeeklyBoostAt });
  for (const entry of subscriptions.docs) updateIfUnchanged(batch, entry, { lastWeeklyBoostAt });
}

export async function countBoostLikes(
  context: MemberContext,
  { boostId }: ParsedInput<'countBoostLikes'>,
) {
  const [snapshot, likerPages] = await Promise.all([
    context.collections.boosts.doc(boostId).get(),
    readLikerPages(context, context.userId),
  ]);
  const boost = snapshot.data();
  if (boost?.userId !== context.userId) throw new Refusal('boostNotFound');
  const likes = [...parseReceivedLikes(likerPages).values()].filter(
    ({ likedAt }) => boost.startsAt <= likedAt && likedAt < boost.endsAt,
  );
  return { likeCount: likes.length };
}
