import type {
  OperationInput,
  OperationName,
  OperationOutput,
} from '@daylit/domain/contract/operations';
import type { RefusalData } from '@daylit/domain/refusal';
import { skipToken } from '@reduxjs/toolkit/query';
import { useCallback } from 'react';
import { serverApi } from '../store/serverApi';

/**
 * Reads through the in-memory cache, and refreshes on mount and on reconnection. A null `input`
 * skips the request. `data` keeps its last value when a refresh is refused.
 */
export function useOperationQuery<Name extends OperationName>(
  operation: Name,
  input: OperationInput<Name> | null,
) {
  const { currentData, error, isFetching, isUninitialized, refetch } =
    serverApi.useReadOperationQuery(input === null ? skipToken : { operation, input });
  const reloadData = useCallback(() => {
    if (!isUninitialized) void refetch();
  }, [isUninitialized, refetch]);

  // One endpoint serves every operation, so its result and error are typed here.
  return {
    data: currentData as OperationOutput<Name> | undefined,
    refusal: error as RefusalData | undefined,
    isFetching,
    reloadData,
  };
}
