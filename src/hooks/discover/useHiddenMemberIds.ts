import { useMemo } from 'react';
import { useAppSelector } from '../../store/hooks';

/** Members swiped or removed on this device, whom a cached list may still contain. */
export function useHiddenMemberIds(): ReadonlySet<string> {
  const hiddenIds = useAppSelector((state) => state.deck.hiddenIds);
  return useMemo(() => new Set(hiddenIds), [hiddenIds]);
}
