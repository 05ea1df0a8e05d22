import type { RefusalData } from '@daylit/domain/refusal';
import { useFocusEffect } from '@react-navigation/native';
import { uniqBy } from 'es-toolkit';
import { useCallback, useEffect, useState } from 'react';
import { likedYouApi } from '../../store/likedYouApi';
import { useHiddenMemberIds } from '../discover/useHiddenMemberIds';
import { useForegroundEffect } from '../useForegroundEffect';

/** The unanswered likers in the pages loaded so far. */
export function useLikers() {
  const hiddenIds = useHiddenMemberIds();
  const { data, error, hasNextPage, isFetching, fetchNextPage, refetch } =
    likedYouApi.useListLikedYouInfiniteQuery(undefined);
  const loadedCards = uniqBy(data?.pages.flatMap((page) => page.cards) ?? [], (card) => card.id);
  const cards = loadedCards.filter((card) => !hiddenIds.has(card.id));

  // A request for the next page is kept, because a list reports its end only once.
  const pageCount = data?.pages.length ?? 0;
  const [requestedPageCount, setRequestedPageCount] = useState(1);
  const isNextPageRequested = pageCount < requestedPageCount || cards.length === 0;
  const needsNextPage = isNextPageRequested && hasNextPage && !isFetching && !error;
  useEffect(() => {
    if (needsNextPage) void fetchNextPage();
  }, [fetchNextPage, needsNextPage]);

  const refreshPages = useCallback(() => void refetch(), [refetch]);
  useFocusEffect(refreshPages);
  useForegroundEffect(refreshPages);

  return {
    cards,
    refusal: error as RefusalData | undefined,
    isComplete: data !== undefined && !hasNextPage,
    isFetching,
    loadNextPage: () => setRequestedPageCount(pageCount + 1),
    reloadPages: refetch,
  };
}
