import {
  collection,
  onSnapshot,
  type CollectionReference,
  type DocumentReference,
  type Firestore,
  type FirestoreError,
  type Query,
} from 'firebase/firestore';
import type { Unsubscribe } from './ports';

const RESUBSCRIBE_DELAY_MS = 5000;

type ErrorListener = (error: FirestoreError) => void;

/** The cast is safe because every write is typed on the server or validated by the rules. */
export function getCollection<Model>(firestore: Firestore, name: string) {
  return collection(firestore, name) as CollectionReference<Model>;
}

export function isPermissionDenied(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === 'permission-denied';
}

/**
 * Reports only what the server has confirmed. Offline, Firestore reports its empty memory cache as
 * "no data", and it reports a local write before the rules have accepted it.
 */
export function watchDocument<Model>(
  reference: DocumentReference<Model>,
  onData: (data: Model | null) => void,
  onDenied?: () => void,
): Unsubscribe {
  return keepSubscribed(onDenied, (onError) =>
    onSnapshot(
      reference,
      { includeMetadataChanges: true },
      (snapshot) => {
        const { fromCache, hasPendingWrites } = snapshot.metadata;
        if (!fromCache && !hasPendingWrites) onData(snapshot.data() ?? null);
      },
      onError,
    ),
  );
}

/** Like `watchDocument`: cached results and unconfirmed local documents are left out. */
export function watchQuery<Model>(
  query: Query<Model>,
  onData: (data: Model[]) => void,
  onDenied?: () => void,
): Unsubscribe {
  return keepSubscribed(onDenied, (onError) =>
    onSnapshot(
      query,
      { includeMetadataChanges: true },
      (snapshot) => {
        if (snapshot.metadata.fromCache) return;
        const confirmed = snapshot.docs.filter((document) => !document.metadata.hasPendingWrites);
        onData(confirmed.map((document) => document.data()));
      },
      onError,
    ),
  );
}

/** Firestore ends a listener at its first error. With `onDenied`, a denial by the rules is final. */
function keepSubscribed(
  onDenied: (() => void) | undefined,
  subscribe: (onError: ErrorListener) => Unsubscribe,
): Unsubscribe {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let unsubscribe = subscribe(handleError);

  function handleError(error: FirestoreError) {
    if (onDenied && isPermissionDenied(error)) {
      onDenied();
      return;
    }
    timer = setTimeout(() => {
      unsubscribe = subscribe(handleError);
    }, RESUBSCRIBE_DELAY_MS);
  }

  return () => {
    clearTimeout(timer);
    unsubscribe();
  };
}
