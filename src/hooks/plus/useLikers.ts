import type { RefusalData } from '@daylit/domain/refusal';
import { uniqBy } from 'es-toolkit';
import { likedYouApi } from '../../store/likedYouApi';

/** The pages of Liked you loaded so far. `cards` is undefined until the first has arrived. */
export function useLikers() {
  const { data, error, hasNextPage, isFetching, fetchNextPage, refetch } =
    likedYouApi.useListLikedYouInfiniteQuery(undefined);
  const loadedCards = data?.pages.flatMap((page) => page.cards);

  return {
    cards: loadedCards && uniqBy(loadedCards, (card) => card.id),
    refusal: error as RefusalData | undefined,
    hasNextPage,
    isFetching,
    loadNextPage: () => {
      if (hasNextPage && !isFetching) void fetchNextPage();
    },
    reloadPages: refetch,
  };
}
