import { useEffect, useState } from 'react';
import { selectQueuedSwipeCount } from '../../store/deck/deckSelectors';
import { useAppSelector } from '../../store/hooks';

const STALL_TIMEOUT_MS = 8000;

/** `isStalled` is true while the first outbox item has been waiting for `STALL_TIMEOUT_MS`. */
export function useSwipeQueue() {
  const queuedCount = useAppSelector(selectQueuedSwipeCount);
  const firstItemId = useAppSelector((state) => state.outbox.items[0]?.id);
  const [stalledItemId, setStalledItemId] = useState<string | null>(null);

  useEffect(() => {
    if (firstItemId === undefined) return;
    const timer = setTimeout(() => setStalledItemId(firstItemId), STALL_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [firstItemId]);

  return { queuedCount, isStalled: stalledItemId === firstItemId };
}
