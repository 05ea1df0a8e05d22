import { addLedgerEvent, isPackPaid } from '@daylit/domain/billing/ledger';
import { findProduct } from '@daylit/domain/billing/products';
import type { LedgerEntry } from '@daylit/domain/model/billing';
import { Refusal } from '@daylit/domain/refusal';
import type { VerifiedStoreEvent } from '@daylit/domain/storeEvents';
import { pick } from 'es-toolkit';
import type { WriteBatch } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import type { ServerContext } from '../core/context';
import { findUser } from '../core/findUser';
import { commitOptimistically, writeIfUnchanged } from '../core/optimisticCommit';
import { requirePort } from '../core/requirePort';
import { createUnkeyedHash } from '../core/unkeyedHash';
import { syncMemberIndex } from '../discovery/syncMemberIndex';
import { writeEntitlement, writePackCredits } from './grants';
import { getPurchaseLedger } from './purchaseLedger';

/**
 * Verifies an event, and commits it to the ledger together with what it grants or removes.
 * `claimantId` is the member whose app sent it, or null when the store sent it.
 */
export async function applyStoreEvent(
  context: ServerContext,
  signedPayload: string,
  claimantId: string | null,
): Promise<LedgerEntry> {
  const event = await requirePort(context, 'billingVerifier').verifyEvent(signedPayload);
  if (!event) throw new Refusal('purchaseNotVerified');

  const entry = await commitOptimistically(context, (batch) =>
    writeEvent(context, batch, event, claimantId),
  );
  if (entry.userId !== null && entry.benefit === 'plus') {
    await syncMemberIndex(context, entry.userId);
  }
  return entry;
}

async function writeEvent(
  context: ServerContext,
  batch: WriteBatch,
  event: VerifiedStoreEvent,
  claimantId: string | null,
): Promise<LedgerEntry> {
  const now = context.ports.clock.getTime();
  // The App Store reuses `originalTransactionId` when another Daylit account resubscribes.
  // Not keyed, because rotating a key would let every earlier transaction be redeemed again.
  const entryId = createUnkeyedHash(`${event.originalTransactionId}:${event.userId}`);
  const snapshot = await getPurchaseLedger(context).doc(entryId).get();
  const previous = snapshot.data() ?? createEntry(event);
  const owner = await resolveOwner(context, previous, claimantId);

  const { benefit } = previous;
  const events = addLedgerEvent(previous.events, {
    ...pick(event, ['type', 'productId', 'occurredAt', 'expiresAt']),
    transactionId: createUnkeyedHash(event.transactionId),
  });
  const isCreditable = owner !== undefined && benefit !== 'plus' && isPackPaid(events);
  const creditedAt = previous.creditedAt ?? (isCreditable ? now : null);
  const next = { ...previous, userId: owner?.id ?? null, events, creditedAt };
  writeIfUnchanged(batch, snapshot, next);

  if (owner) {
    const change = { entryId, previous, next, owner, now };
    if (benefit === 'plus') await writeEntitlement(context, batch, change, event.type);
    else await writePackCredits(context, batch, change, benefit);
  }
  return next;
}

function createEntry({ productId, userId }: VerifiedStoreEvent): LedgerEntry {
  const product = findProduct(productId);
  if (!product) {
    logger.error(
      `A verified store event has productId "${productId}", which is not in the catalog`,
    );
    throw new Refusal('unavailable');
  }
  return { userId, benefit: product.benefit, events: [], creditedAt: null };
}

/** An entry moves to the claimant only when its owner is deleted and it has value left to grant. */
async function resolveOwner(context: ServerContext, entry: LedgerEntry, claimantId: string | null) {
  const owner = await findUser(context, entry.userId);
  if (!owner) return entry.creditedAt === null ? findUser(context, claimantId) : undefined;
  if (claimantId !== null && claimantId !== owner.id) throw new Refusal('purchaseOfOtherAccount');
  return owner;
}
