import { useFocusEffect } from '@react-navigation/native';
import { useAppDispatch } from '../../store/hooks';
import { invalidateOperations } from '../../store/serverApi';
import { outboxItemDelivered } from '../../store/slices/outboxSlice';
import { useActionListener } from '../useActionListener';
import { useForegroundEffect } from '../useForegroundEffect';
import { useOperationQuery } from '../useOperationQuery';
import { useRootNavigation } from '../useRootNavigation';

/**
 * Stays current while its screen is focused. `label` is "4" or "50+", and null while loading or
 * when the count is 0.
 */
export function useLikedYouCount() {
  const dispatch = useAppDispatch();
  const navigation = useRootNavigation();
  const { data, ...query } = useOperationQuery('countLikedYou', {});

  function refreshCount() {
    if (navigation.isFocused()) dispatch(invalidateOperations('countLikedYou'));
  }
  useFocusEffect(query.reloadData);
  useForegroundEffect(refreshCount);
  useActionListener(outboxItemDelivered, refreshCount);

  const count = data?.count ?? 0;
  const label = count === 0 ? null : `${count}${data?.hasMore ? '+' : ''}`;
  return { count, label, isLoaded: data !== undefined, ...query };
}
