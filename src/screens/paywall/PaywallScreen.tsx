import { useState } from 'react';
import { useCheckout } from '../../hooks/plus/useCheckout';
import { useDeferredAction } from '../../hooks/plus/useDeferredAction';
import { useAccountDocument, useIsSubscriber } from '../../hooks/useAccount';
import type { RootScreenProps } from '../../navigation/routeParams';
import { PlusMembership } from './PlusMembership';
import { PlusOffer } from './PlusOffer';

export function PaywallScreen({ route }: RootScreenProps<'Paywall'>) {
  const { perk, actionId } = route.params ?? {};
  const entitlement = useAccountDocument('entitlement');
  const isSubscriber = useIsSubscriber();
  const checkout = useCheckout();
  const [wasSubscriber] = useState(isSubscriber);
  const hasUnlockedPerk = perk !== undefined && isSubscriber && !wasSubscriber;
  useDeferredAction(actionId, hasUnlockedPerk);

  return entitlement && isSubscriber && !hasUnlockedPerk ? (
    <PlusMembership entitlement={entitlement} checkout={checkout} />
  ) : (
    <PlusOffer perk={perk} checkout={checkout} />
  );
}
