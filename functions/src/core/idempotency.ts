import { OPERATION_RECEIPT_LIFETIME_MS } from '@daylit/domain/limits/requests';
import { Refusal } from '@daylit/domain/refusal';
import type { WriteBatch } from 'firebase-admin/firestore';
import { getCollection } from './collections';
import type { AccountContext, ServerContext } from './context';
import { commitOptimistically } from './optimisticCommit';

interface OperationReceipt<Result> {
  userId: string;
  result: Result;
  deleteAt: Date;
}

export function getOperationReceipts<Result>(context: ServerContext) {
  return getCollection<OperationReceipt<Result>>(context.firestore, 'operationReceipts');
}

function getReceiptRef<Result>(context: AccountContext) {
  const { userId, operation, operationId } = context;
  return getOperationReceipts<Result>(context).doc(`${userId}_${operation}_${operationId}`);
}

/** The result that this request's operation id has already committed, if any. */
export async function readCommittedResult<Result>(
  context: AccountContext,
): Promise<Result | undefined> {
  const receipt = await getReceiptRef<Result>(context).get();
  return receipt.data()?.result;
}

/** `commitOptimistically`, at most once per operation id. A replay returns the first result. */
export async function commitOnce<Result extends object>(
  context: AccountContext,
  buildBatch: (batch: WriteBatch) => Promise<Result>,
): Promise<Result> {
  let isFirstAttempt = true;
  try {
    return await commitOptimistically(context, async (batch) => {
      // Replays are rare, so the receipt is read only after a conflict or a refusal.
      const committedResult = isFirstAttempt
        ? undefined
        : await readCommittedResult<Result>(context);
      isFirstAttempt = false;
      if (committedResult) return committedResult;

      const result = await buildBatch(batch);
      batch.create(getReceiptRef<object>(context), {
        userId: context.userId,
        result,
        deleteAt: new Date(context.now + OPERATION_RECEIPT_LIFETIME_MS),
      });
      return result;
    });
  } catch (error) {
    const committedResult =
      error instanceof Refusal && (await readCommittedResult<Result>(context));
    if (committedResult) return committedResult;
    throw error;
  }
}
