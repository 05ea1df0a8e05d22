import { getNextWeeklyBoostTime, hasWeeklyBoost } from '@daylit/domain/billing/weeklyBoost';
import type { Boost } from '@daylit/domain/model/billing';
import { DAY_MS } from '@daylit/domain/time';
import { clamp } from 'es-toolkit';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { boostResultAcknowledged } from '../../store/slices/purchasesSlice';
import { useAccountDocument } from '../useAccount';
import { useOperationQuery } from '../useOperationQuery';
import { useServerTime } from '../useServerTime';

const COUNTDOWN_INTERVAL_MS = 1000;
/** Stops a new device from announcing the result of a boost that ended long ago. */
const RESULT_LIFETIME_MS = 3 * DAY_MS;

/** The latest boost, with a server time that ticks every second only while that boost runs. */
function useLatestBoost(): { boost: Boost | null; now: number } {
  const boost = useAccountDocument('latestBoost') ?? null;
  const coarseTime = useServerTime();
  const mayBeRunning = boost !== null && coarseTime < boost.endsAt;
  const fineTime = useServerTime(mayBeRunning ? COUNTDOWN_INTERVAL_MS : undefined);
  return { boost, now: Math.max(coarseTime, fineTime) };
}

/** 0 when no boost is running. */
export function useBoostRemainingMs(): number {
  const { boost, now } = useLatestBoost();
  return boost ? clamp(boost.endsAt - now, 0, boost.endsAt - boost.startsAt) : 0;
}

export function useBoostCredits() {
  const entitlement = useAccountDocument('entitlement');
  const now = useServerTime();
  return {
    purchasedCount: useAccountDocument('balance')?.boosts ?? 0,
    hasWeeklyBoost: hasWeeklyBoost(entitlement, now),
    nextWeeklyBoostAt: getNextWeeklyBoostTime(entitlement, now),
  };
}

/** The likes received during a finished boost; null once acknowledged, and while unknown. */
export function useBoostResult() {
  const dispatch = useAppDispatch();
  const acknowledgedBoostId = useAppSelector((state) => state.purchases.acknowledgedBoostId);
  const { boost, now } = useLatestBoost();
  const isDue =
    boost !== null &&
    boost.id !== acknowledgedBoostId &&
    now >= boost.endsAt &&
    now < boost.endsAt + RESULT_LIFETIME_MS;
  const { data } = useOperationQuery('countBoostLikes', isDue ? { boostId: boost.id } : null);

  return {
    likeCount: isDue && data ? data.likeCount : null,
    acknowledgeResult: () => {
      if (boost) dispatch(boostResultAcknowledged(boost.id));
    },
  };
}
