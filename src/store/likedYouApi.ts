import type { OperationOutput } from '@daylit/domain/contract/operations';
import { serverApi } from './serverApi';

type LikedYouPage = OperationOutput<'listLikedYou'>;

export const likedYouApi = serverApi.injectEndpoints({
  endpoints: (build) => ({
    listLikedYou: build.infiniteQuery<LikedYouPage, undefined, LikedYouPage['nextCursor']>({
      query: ({ pageParam }) => ({ operation: 'listLikedYou', input: { cursor: pageParam } }),
      infiniteQueryOptions: {
        initialPageParam: null,
        getNextPageParam: (lastPage) => lastPage.nextCursor,
      },
      providesTags: [{ type: 'operation', id: 'listLikedYou' }],
    }),
  }),
});
