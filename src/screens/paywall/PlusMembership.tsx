import { PLANS } from '@daylit/domain/billing/products';
import { PERKS, type Entitlement, type Perk } from '@daylit/domain/model/billing';
import { useState } from 'react';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ListRow } from '../../components/ListRow';
import { Panel } from '../../components/Panel';
import type { Checkout } from '../../hooks/plus/useCheckout';
import {
  MANAGEMENT_HINT,
  useSubscriptionManagement,
} from '../../hooks/plus/useSubscriptionManagement';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { formatLongDate } from '../../utils/formatDate';
import { BoostSheet } from '../boost/BoostSheet';
import { CheckoutNotice } from './CheckoutNotice';
import { PaywallLayout } from './PaywallLayout';
import { PaywallLinks } from './PaywallLinks';
import { PERK_COPY } from './perkCopy';
import { formatPlanLength } from './planCopy';

type PlusMembershipProps = { entitlement: Entitlement; checkout: Checkout };

export function PlusMembership({ entitlement, checkout }: PlusMembershipProps) {
  const navigation = useRootNavigation();
  const managementAction = useSubscriptionManagement();
  const [isBoostSheetOpen, setIsBoostSheetOpen] = useState(false);
  const plan = PLANS.find(({ id }) => id === entitlement.productId);
  const endDate = formatLongDate(entitlement.expiresAt);

  const openersByPerk: Partial<Record<Perk, () => void>> = {
    likedYou: () =>
      navigation.popTo('Tabs', { screen: 'Matches', params: { section: 'likedYou' } }),
    weeklyBoost: () => setIsBoostSheetOpen(true),
    hardFilters: () => navigation.navigate('Filters'),
    incognito: () => navigation.navigate('Settings', undefined, { pop: true }),
    travel: () => navigation.navigate('Travel'),
  };

  return (
    <PaywallLayout headline="You have Daylit Plus">
      <Banner
        tone="gold"
        title={plan && `Your plan: ${formatPlanLength(plan)}`}
        text={
          entitlement.willRenew
            ? `Renews on ${endDate}.`
            : `Ends on ${endDate}. You keep every perk until then.`
        }
      />
      {managementAction ? (
        <Button variant="secondary" size="medium" {...managementAction} />
      ) : (
        <Banner text={MANAGEMENT_HINT} />
      )}
      <Panel divided>
        {PERKS.map((perk) => (
          <ListRow
            key={perk}
            icon={PERK_COPY[perk].icon}
            iconTone="gold"
            title={PERK_COPY[perk].name}
            subtitle={PERK_COPY[perk].description}
            onPress={openersByPerk[perk]}
          />
        ))}
      </Panel>
      <CheckoutNotice result={checkout.result} />
      <PaywallLinks checkout={checkout} />
      <BoostSheet visible={isBoostSheetOpen} onClose={() => setIsBoostSheetOpen(false)} />
    </PaywallLayout>
  );
}
