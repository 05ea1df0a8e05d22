import { delay } from 'es-toolkit';
import {
  FieldValue,
  GrpcStatus,
  type DocumentData,
  type DocumentSnapshot,
  type WriteBatch,
} from 'firebase-admin/firestore';
import type { ServerContext } from './context';

const MAX_ATTEMPTS = 50;
const BASE_BACKOFF_MS = 10;
const MAX_BACKOFF_MS = 1000;
const CONFLICT_CODES: readonly unknown[] = [
  GrpcStatus.FAILED_PRECONDITION,
  GrpcStatus.ALREADY_EXISTS,
  GrpcStatus.NOT_FOUND,
  GrpcStatus.ABORTED,
];

export function isWriteConflict(error: unknown): boolean {
  return error instanceof Error && 'code' in error && CONFLICT_CODES.includes(error.code);
}

/**
 * Runs `buildBatch` and commits its writes atomically, starting again when a precondition fails.
 * Unlike a transaction it holds no locks, so many writers to one document do not time out.
 * `buildBatch` must read afresh on each attempt and have no other side effects.
 */
export async function commitOptimistically<Result>(
  context: ServerContext,
  buildBatch: (batch: WriteBatch) => Promise<Result>,
): Promise<Result> {
  for (let attempt = 1; ; attempt++) {
    const batch = context.firestore.batch();
    const result = await buildBatch(batch);
    try {
      await batch.commit();
      return result;
    } catch (error) {
      if (!isWriteConflict(error) || attempt === MAX_ATTEMPTS) throw error;
      await delay(Math.random() * Math.min(MAX_BACKOFF_MS, BASE_BACKOFF_MS * 2 ** attempt));
    }
  }
}

/** For housekeeping that a later request repeats, so a conflict needs no retry. */
export async function commitUnlessConflict(batch: WriteBatch): Promise<void> {
  try {
    await batch.commit();
  } catch (error) {
    if (!isWriteConflict(error)) throw error;
  }
}

/** Updates an existing document, failing the batch if it changed after `snapshot` was read. */
export function updateIfUnchanged<Model extends DocumentData>(
  batch: WriteBatch,
  snapshot: DocumentSnapshot<Model>,
  changes: Partial<NoInfer<Model>>,
): void {
  batch.update(snapshot.ref, changes as DocumentData, { lastUpdateTime: snapshot.updateTime });
}

/** Creates or overwrites a document, failing the batch if it changed after `snapshot` was read. */
export function writeIfUnchanged<Model extends DocumentData>(
  batch: WriteBatch,
  snapshot: DocumentSnapshot<Model>,
  data: NoInfer<Model>,
): void {
  if (snapshot.exists) updateIfUnchanged(batch, snapshot, data);
  else batch.create(snapshot.ref, data);
}

/**
 * Fails the batch if an existing document changed after `snapshot` was read. The SDK has no
 * verify-only write, so this deletes a field that never exists, which leaves `updateTime` as it is.
 */
export function requireUnchanged<Model>(
  batch: WriteBatch,
  snapshot: DocumentSnapshot<Model>,
): void {
  batch.update(
    snapshot.ref,
    { preconditionOnly: FieldValue.delete() },
    { lastUpdateTime: snapshot.updateTime },
  );
}
