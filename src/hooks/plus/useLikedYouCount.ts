import { useOperationQuery } from '../useOperationQuery';

/** `label` is "4" or "50+", and null while loading or when nobody is waiting. */
export function useLikedYouCount() {
  const { data, ...query } = useOperationQuery('countLikedYou', {});
  const count = data?.count ?? 0;
  const label = count === 0 ? null : `${count}${data?.hasMore ? '+' : ''}`;
  return { count, label, isLoaded: data !== undefined, ...query };
}
