import { SAFETY_LIMITS } from '@daylit/domain/limits/safety';
import { Refusal } from '@daylit/domain/refusal';
import type { DocumentReference, Query } from 'firebase-admin/firestore';
import { iteratePages } from '../core/documents';

const { consolePageSize } = SAFETY_LIMITS;

/**
 * Reads on until a page is full of what `selectVisible` keeps, so neither a short page nor the
 * cursor betrays a case that is hidden from the moderator.
 */
export async function readVisiblePage<Model, Item extends { id: string }>(
  query: Query<Model>,
  cursorRef: DocumentReference<Model> | null,
  selectVisible: (documents: Model[]) => Item[] | Promise<Item[]>,
): Promise<{ items: Item[]; nextCursor: string | null }> {
  const cursor = await cursorRef?.get();
  if (cursor && !cursor.exists) throw new Refusal('invalidInput');

  const visibleItems: Item[] = [];
  const remainingQuery = cursor ? query.startAfter(cursor) : query;
  for await (const snapshots of iteratePages(remainingQuery, consolePageSize + 1)) {
    visibleItems.push(...(await selectVisible(snapshots.map((snapshot) => snapshot.data()))));
    if (visibleItems.length > consolePageSize) {
      const items = visibleItems.slice(0, consolePageSize);
      return { items, nextCursor: items.at(-1)?.id ?? null };
    }
  }
  return { items: visibleItems, nextCursor: null };
}
