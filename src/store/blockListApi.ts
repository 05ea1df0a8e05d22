import type { OperationOutput } from '@daylit/domain/contract/operations';
import { serverApi } from './serverApi';

type BlockListPage = OperationOutput<'listBlockedMembers'>;

export const blockListApi = serverApi.injectEndpoints({
  endpoints: (build) => ({
    listBlockedMembers: build.infiniteQuery<BlockListPage, undefined, BlockListPage['nextCursor']>({
      query: ({ pageParam }) => ({ operation: 'listBlockedMembers', input: { cursor: pageParam } }),
      infiniteQueryOptions: {
        initialPageParam: null,
        getNextPageParam: (lastPage) => lastPage.nextCursor,
      },
    }),
  }),
});
