import { toRefusalData } from '@daylit/domain/contract/callableErrors';
import type { CaseFilter } from '@daylit/domain/contract/moderation';
import type {
  OperationInput,
  OperationName,
  OperationOutput,
} from '@daylit/domain/contract/operations';
import type { RefusalCode } from '@daylit/domain/contract/refusalMessages';
import type { RefusalData } from '@daylit/domain/refusal';
import { nanoid } from '@reduxjs/toolkit';
import { createApi, type BaseQueryFn } from '@reduxjs/toolkit/query/react';
import { sendRequest } from '../../../src/services/apiClient';
import type { FirebaseClient } from '../../../src/services/ports';
import { accessRefused } from './sessionSlice';

type ConsoleRequest<Name extends OperationName> = Name extends unknown
  ? { operation: Name; input: OperationInput<Name>; operationId?: string }
  : never;

export type CaseActionRequest = ConsoleRequest<
  'decideCase' | 'reverseDecision' | 'removeCasePhoto'
>;

type Cursor = string | null;

const ACCESS_REFUSAL_CODES: readonly RefusalCode[] = [
  'moderatorRequired',
  'accountSuspended',
  'accountBanned',
];

const sendConsoleRequest: BaseQueryFn<ConsoleRequest<OperationName>, unknown, RefusalData> = async (
  { operation, input, operationId = nanoid() },
  { dispatch, extra },
) => {
  // RTK Query does not type the thunk middleware's extra argument.
  const { functions } = extra as FirebaseClient;
  try {
    return { data: (await sendRequest(functions, { operation, operationId, input })).result };
  } catch (error) {
    const refusal = toRefusalData(error);
    if (ACCESS_REFUSAL_CODES.includes(refusal.code)) dispatch(accessRefused(refusal));
    return { error: refusal };
  }
};

const CURSOR_PAGING = {
  initialPageParam: null,
  getNextPageParam: (page: { nextCursor: Cursor }) => page.nextCursor,
};

export const consoleApi = createApi({
  baseQuery: sendConsoleRequest,
  tagTypes: ['cases'],
  refetchOnMountOrArgChange: true,
  refetchOnReconnect: true,
  endpoints: (build) => ({
    requestEmailCode: build.mutation<unknown, OperationInput<'requestEmailCode'>>({
      query: (input) => ({ operation: 'requestEmailCode', input }),
    }),
    verifyEmailCode: build.mutation<
      OperationOutput<'verifyEmailCode'>,
      OperationInput<'verifyEmailCode'>
    >({ query: (input) => ({ operation: 'verifyEmailCode', input }) }),
    countOpenCases: build.query<
      OperationOutput<'countOpenCases'>,
      OperationInput<'countOpenCases'>
    >({
      query: (input) => ({ operation: 'countOpenCases', input }),
      providesTags: ['cases'],
    }),
    listCases: build.infiniteQuery<OperationOutput<'listCases'>, CaseFilter, Cursor>({
      infiniteQueryOptions: CURSOR_PAGING,
      query: ({ queryArg: filter, pageParam: cursor }) => ({
        operation: 'listCases',
        input: { ...filter, cursor },
      }),
      providesTags: ['cases'],
    }),
    getCase: build.query<OperationOutput<'getCase'>, OperationInput<'getCase'>>({
      query: (input) => ({ operation: 'getCase', input }),
      providesTags: ['cases'],
    }),
    listAuditLog: build.infiniteQuery<OperationOutput<'listAuditLog'>, null, Cursor>({
      infiniteQueryOptions: CURSOR_PAGING,
      query: ({ pageParam: cursor }) => ({ operation: 'listAuditLog', input: { cursor } }),
      providesTags: ['cases'],
    }),
    applyCaseAction: build.mutation<unknown, CaseActionRequest>({
      query: (request) => request,
      invalidatesTags: ['cases'],
    }),
  }),
});
