import { isTransientRefusal, toRefusalData } from '@daylit/domain/contract/callableErrors';
import type {
  OperationInput,
  OperationName,
  OperationOutput,
} from '@daylit/domain/contract/operations';
import type { RefusalData } from '@daylit/domain/refusal';
import { isEqual } from 'es-toolkit';
import { useCallback, useRef, useState } from 'react';
import { callOperation } from '../store/callOperation';
import { useAppDispatch } from '../store/hooks';
import { createId } from '../utils/createId';

export type OperationOutcome<Result> =
  { ok: true; result: Result } | { ok: false; refusal: RefusalData };

/**
 * Runs an operation whose outcome the member waits for. Until the server has answered, the same
 * input keeps its operation id, so a double tap or a retry after a lost reply applies once.
 */
export function useOperation<Name extends OperationName>(operation: Name) {
  const dispatch = useAppDispatch();
  const [pendingCount, setPendingCount] = useState(0);
  const unansweredRef = useRef<{ input: OperationInput<Name>; operationId: string }>(null);

  const runOperation = useCallback(
    async (input: OperationInput<Name>): Promise<OperationOutcome<OperationOutput<Name>>> => {
      const unanswered = unansweredRef.current;
      const operationId =
        unanswered && isEqual(unanswered.input, input) ? unanswered.operationId : createId();
      unansweredRef.current = { input, operationId };
      setPendingCount((count) => count + 1);
      try {
        const result = await dispatch(callOperation(operation, input, operationId));
        unansweredRef.current = null;
        return { ok: true, result };
      } catch (error) {
        const refusal = toRefusalData(error);
        if (!isTransientRefusal(refusal)) unansweredRef.current = null;
        return { ok: false, refusal };
      } finally {
        setPendingCount((count) => count - 1);
      }
    },
    [dispatch, operation],
  );

  return { runOperation, isPending: pendingCount > 0 };
}
