import type { LedgerEntry } from '@daylit/domain/model/billing';
import { getCollection } from '../core/collections';
import type { ServerContext } from '../core/context';

export function getPurchaseLedger(context: ServerContext) {
  return getCollection<LedgerEntry>(context.firestore, 'purchaseLedger');
}

/** The other entries that have the same owner and benefit as `entry`. */
export async function readSiblingEntries(
  context: ServerContext,
  entryId: string,
  entry: LedgerEntry,
): Promise<LedgerEntry[]> {
  const { docs } = await getPurchaseLedger(context)
    .where('userId', '==', entry.userId)
    .where('benefit', '==', entry.benefit)
    .get();
  return docs.filter((document) => document.id !== entryId).map((document) => document.data());
}
