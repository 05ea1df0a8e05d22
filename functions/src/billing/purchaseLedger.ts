import type { LedgerEntry } from '@daylit/domain/model/billing';
import { getCollection } from '../core/collections';
import type { ServerContext } from '../core/context';

export function getPurchaseLedger(context: ServerContext) {
  return getCollection<LedgerEntry>(context.firestore, 'purchaseLedger');
}

export function queryLedgerEntries(
  context: ServerContext,
  { userId, benefit }: Pick<LedgerEntry, 'userId' | 'benefit'>,
) {
  return getPurchaseLedger(context).where('userId', '==', userId).where('benefit', '==', benefit);
}

/** The other entries that have the same owner and benefit as `entry`. */
export async function readSiblingEntries(
  context: ServerContext,
  entryId: string,
  entry: LedgerEntry,
): Promise<LedgerEntry[]> {
  const { docs } = await queryLedgerEntries(context, entry).get();
  return docs.filter((document) => document.id !== entryId).map((document) => document.data());
}
