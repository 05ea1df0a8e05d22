import { toRefusalData } from '@daylit/domain/contract/callableErrors';
import type { OperationInput, OperationName } from '@daylit/domain/contract/operations';
import type { RefusalData } from '@daylit/domain/refusal';
import type { ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';
import { createApi, type BaseQueryFn } from '@reduxjs/toolkit/query/react';
import { callOperation } from './callOperation';
import type { StoreServices } from './storeTypes';

interface OperationQuery {
  operation: OperationName;
  input: OperationInput<OperationName>;
}

const queryOperation: BaseQueryFn<OperationQuery, unknown, RefusalData> = async (
  { operation, input },
  api,
) => {
  const dispatch = api.dispatch as ThunkDispatch<unknown, StoreServices, UnknownAction>;
  try {
    return { data: await dispatch(callOperation(operation, input)) };
  } catch (error) {
    return { error: toRefusalData(error) };
  }
};

/** An in-memory cache of read-only operations, keyed by operation name and input. */
export const serverApi = createApi({
  reducerPath: 'serverApi',
  baseQuery: queryOperation,
  tagTypes: ['operation'],
  refetchOnMountOrArgChange: true,
  refetchOnReconnect: true,
  endpoints: (build) => ({
    readOperation: build.query<unknown, OperationQuery>({
      query: (operationQuery) => operationQuery,
      providesTags: (_result, _error, { operation }) => [{ type: 'operation', id: operation }],
    }),
  }),
});

export function invalidateOperations(...operations: OperationName[]) {
  return serverApi.util.invalidateTags(operations.map((id) => ({ type: 'operation', id })));
}
