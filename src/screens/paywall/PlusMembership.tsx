import { PLANS } from '@daylit/domain/billing/products';
import { PERKS, type Entitlement, type Perk } from '@daylit/domain/model/billing';
import { format } from 'date-fns/format';
import { useState } from 'react';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ListRow } from '../../components/ListRow';
import { Panel } from '../../components/Panel';
import type { Checkout } from '../../hooks/plus/useCheckout';
import { usePorts } from '../../hooks/usePorts';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { useToast } from '../../hooks/useToast';
import { BoostSheet } from '../boost/BoostSheet';
import { CheckoutNotice } from './CheckoutNotice';
import { PaywallLayout } from './PaywallLayout';
import { PaywallLinks } from './PaywallLinks';
import { PERK_COPY } from './perkCopy';
import { formatPlanLength } from './planCopy';

const MANAGEMENT_HINT = 'Manage your subscription in the App Store or Google Play.';

type PlusMembershipProps = { entitlement: Entitlement; checkout: Checkout };

export function PlusMembership({ entitlement, checkout }: PlusMembershipProps) {
  const navigation = useRootNavigation();
  const { billing } = usePorts();
  const showToast = useToast();
  const [isBoostSheetOpen, setIsBoostSheetOpen] = useState(false);
  const plan = PLANS.find(({ id }) => id === entitlement.productId);
  const endDate = format(entitlement.expiresAt, 'd MMMM yyyy');

  const openersByPerk: Partial<Record<Perk, () => void>> = {
    likedYou: () =>
      navigation.popTo('Tabs', { screen: 'Matches', params: { section: 'likedYou' } }),
    weeklyBoost: () => setIsBoostSheetOpen(true),
    hardFilters: () => navigation.navigate('Filters'),
    incognito: () => navigation.navigate('Settings', undefined, { pop: true }),
    travel: () => navigation.navigate('Travel'),
  };

  function openManagement() {
    billing?.openSubscriptionManagement().catch(() => showToast(MANAGEMENT_HINT));
  }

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
      {billing ? (
        <Button
          variant="secondary"
          size="medium"
          label="Manage subscription"
          onPress={openManagement}
        />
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
