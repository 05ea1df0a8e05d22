import { describeRefusal } from '@daylit/domain/contract/refusalMessages';
import { PROFILE_LIMITS } from '@daylit/domain/limits/profile';
import { usePerkSwitches } from '../plus/usePerkSwitches';
import { useOwnUser, useSaveProfile } from '../useAccount';
import { useOperation } from '../useOperation';
import { useToast } from '../useToast';

const { maxDistanceKm } = PROFILE_LIMITS;

/** Each call takes the next step that can add people to the deck, and says which it was. */
export function useWidenFilters() {
  const { prefs } = useOwnUser();
  const { hasHardFilters } = usePerkSwitches();
  const setHardFilters = useOperation('setHardFilters');
  const saveProfile = useSaveProfile();
  const showToast = useToast();

  async function disableHardFilters() {
    const outcome = await setHardFilters.runOperation({ enabled: false });
    if (outcome.ok) showToast('Hard filters are off. You’ll see everyone nearby.', 'success');
    else showToast(describeRefusal(outcome.refusal), 'error');
  }

  function widenFilters() {
    if (hasHardFilters) {
      void disableHardFilters();
    } else if (prefs.distanceKm < maxDistanceKm) {
      saveProfile({ prefs: { ...prefs, distanceKm: maxDistanceKm } });
      showToast(`Your distance is now ${maxDistanceKm} km.`, 'success');
    } else {
      showToast('Your filters are already as wide as they go.');
    }
  }

  return { widenFilters, hasHardFilters, isWidening: setHardFilters.isPending };
}
