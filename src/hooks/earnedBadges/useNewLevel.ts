import { EARNED_BADGE_TYPES } from '@daylit/domain/model/earnedBadges';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { levelCelebrated } from '../../store/slices/celebrationsSlice';
import { useEarnedLevels } from '../useAccount';

/** The first earned level that has not been celebrated on this phone, if any. */
export function useNewLevel() {
  const dispatch = useAppDispatch();
  const levels = useEarnedLevels();
  const celebratedLevels = useAppSelector((state) => state.celebrations.celebratedLevels);
  const type =
    celebratedLevels &&
    EARNED_BADGE_TYPES.find((candidate) => levels[candidate] > celebratedLevels[candidate]);
  if (!type) return null;
  const level = levels[type];
  return { type, level, dismissLevel: () => dispatch(levelCelebrated({ type, level })) };
}
