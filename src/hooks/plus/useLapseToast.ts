import { DAY_MS } from '@daylit/domain/time';
import { useEffect } from 'react';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { lapseAnnounced } from '../../store/slices/purchasesSlice';
import { useAccountDocument } from '../useAccount';
import { useServerTime } from '../useServerTime';
import { useToast } from '../useToast';

/** Stops a new device from announcing a lapse of long ago. */
const MAX_LAPSE_AGE_MS = 14 * DAY_MS;

/** Waits for the store's event, because a cached `expiresAt` may predate a renewal. */
export function useLapseToast(): void {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const entitlement = useAccountDocument('entitlement');
  const announcedLapseAt = useAppSelector((state) => state.purchases.announcedLapseAt);
  const lapsedAt = entitlement?.subscribed === false ? entitlement.expiresAt : 0;
  const isDue = useServerTime() < lapsedAt + MAX_LAPSE_AGE_MS && lapsedAt !== announcedLapseAt;

  useEffect(() => {
    if (!isDue) return;
    dispatch(lapseAnnounced(lapsedAt));
    showToast('Your subscription has ended, so travel and hard filters are off.');
  }, [dispatch, isDue, lapsedAt, showToast]);
}
