import { describeRefusal } from '@daylit/domain/contract/refusalMessages';
import { useIsSubscriber, useOwnUser } from '../useAccount';
import { useOperation, type OperationOutcome } from '../useOperation';
import { useToast } from '../useToast';
import { usePlusGate } from './usePlusGate';

/**
 * The paid switches as they currently apply. A change shows only once the server has stored it,
 * so nobody believes that they are hidden while they are not.
 */
export function usePerkSwitches() {
  const user = useOwnUser();
  const isSubscriber = useIsSubscriber();
  const requirePlus = usePlusGate();
  const showToast = useToast();
  const switchOperations = {
    hardFilters: useOperation('setHardFilters'),
    incognito: useOperation('setIncognito'),
  };
  const endTravel = useOperation('endTravel');

  function reportRefusal(outcome: OperationOutcome<unknown>) {
    if (!outcome.ok) showToast(describeRefusal(outcome.refusal), 'error');
  }

  function setSwitch(perk: keyof typeof switchOperations, enabled: boolean) {
    const saveSwitch = () =>
      void switchOperations[perk].runOperation({ enabled }).then(reportRefusal);
    if (enabled) requirePlus(perk, saveSwitch);
    else saveSwitch();
  }

  return {
    hasHardFilters: isSubscriber && user.prefs.hard,
    isIncognito: user.incognito,
    /** Still hidden, but unable to swipe until they renew or switch incognito off. */
    isIncognitoLapsed: user.incognito && !isSubscriber,
    travelCityName: isSubscriber ? user.travelCityName : null,
    isPending: [endTravel, ...Object.values(switchOperations)].some(({ isPending }) => isPending),
    setHardFilters: (enabled: boolean) => setSwitch('hardFilters', enabled),
    setIncognito: (enabled: boolean) => setSwitch('incognito', enabled),
    returnHome: () => void endTravel.runOperation({}).then(reportRefusal),
  };
}
