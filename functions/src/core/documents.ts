import type {
  DocumentReference,
  DocumentSnapshot,
  Query,
  QueryDocumentSnapshot,
} from 'firebase-admin/firestore';
import type { ServerContext } from './context';

/** Firestore's limit for `in` and `array-contains-any`. */
export const MAX_IN_FILTER_VALUES = 30;
const DEFAULT_PAGE_SIZE = 200;

type Snapshots<Refs> = {
  -readonly [Index in keyof Refs]: Refs[Index] extends DocumentReference<infer Model>
    ? DocumentSnapshot<Model>
    : never;
};

/** Reads documents of any types in one round trip, at one point in time. */
export async function readDocuments<const Refs extends readonly DocumentReference<unknown>[]>(
  context: ServerContext,
  refs: Refs,
): Promise<Snapshots<Refs>> {
  const snapshots =
    refs.length === 0
      ? []
      : await context.firestore.getAll(...(refs as readonly DocumentReference[]));
  return snapshots as Snapshots<Refs>;
}

export async function readExistingDocuments<Model>(
  context: ServerContext,
  refs: readonly DocumentReference<Model>[],
): Promise<Model[]> {
  const snapshots = await readDocuments(context, refs);
  return snapshots.map((snapshot) => snapshot.data()).filter((data) => data !== undefined);
}

export function requireData<Model>(snapshot: DocumentSnapshot<Model>): Model {
  const data = snapshot.data();
  if (data === undefined) throw new Error(`Document ${snapshot.ref.path} does not exist`);
  return data;
}

export async function readQuery<Model>(query: Query<Model>): Promise<Model[]> {
  const snapshot = await query.get();
  return snapshot.docs.map((document) => document.data());
}

/** Yields the results a page at a time. The caller may update or delete what it receives. */
export async function* iteratePages<Model>(
  query: Query<Model>,
  pageSize = DEFAULT_PAGE_SIZE,
): AsyncGenerator<QueryDocumentSnapshot<Model>[]> {
  let pageQuery = query.limit(pageSize);
  for (;;) {
    const { docs } = await pageQuery.get();
    if (docs.length > 0) yield docs;
    if (docs.length < pageSize) return;
    pageQuery = pageQuery.startAfter(docs.at(-1));
  }
}

export async function deleteQueryResults<Model>(query: Query<Model>): Promise<void> {
  for await (const documents of iteratePages(query)) {
    const batch = query.firestore.batch();
    for (const document of documents) batch.delete(document.ref);
    await batch.commit();
  }
}
