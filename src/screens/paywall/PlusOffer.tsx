import { createOffers } from '@daylit/domain/billing/offers';
import { PLANS } from '@daylit/domain/billing/products';
import type { Perk } from '@daylit/domain/model/billing';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { spacing } from '../../config/theme';
import type { Checkout } from '../../hooks/plus/useCheckout';
import { useLikedYouCount } from '../../hooks/plus/useLikedYouCount';
import { useStorePrices } from '../../hooks/plus/useStorePrices';
import { useIsCompactHeight } from '../../hooks/useIsCompactHeight';
import { CheckoutNotice } from './CheckoutNotice';
import { MissingPrices } from './MissingPrices';
import { PaywallLayout } from './PaywallLayout';
import { PaywallLinks } from './PaywallLinks';
import { PERK_COPY } from './perkCopy';
import { PerkList } from './PerkList';
import { formatPlanPeriod, formatPlanPrice } from './planCopy';
import { PlanRow } from './PlanRow';

type PlusOfferProps = { perk: Perk | undefined; checkout: Checkout };

export function PlusOffer({ perk, checkout }: PlusOfferProps) {
  const isCompact = useIsCompactHeight();
  const likedYou = useLikedYouCount();
  const storePrices = useStorePrices();
  const [selectedId, setSelectedId] = useState<string>();
  const offers = storePrices.status === 'loaded' ? createOffers(PLANS, storePrices.prices) : [];
  const selectedOffer = offers.find((offer) => offer.id === selectedId) ?? offers[0];

  const plans = selectedOffer ? (
    <View role="radiogroup" aria-label="Plan" style={styles.plans}>
      {offers.map((offer) => (
        <PlanRow
          key={offer.id}
          offer={offer}
          selected={offer === selectedOffer}
          onPress={() => setSelectedId(offer.id)}
        />
      ))}
    </View>
  ) : (
    <MissingPrices storePrices={storePrices} />
  );
  const links = <PaywallLinks checkout={checkout} />;

  return (
    <PaywallLayout
      headline={getHeadline(perk, likedYou)}
      footer={
        <>
          <CheckoutNotice result={checkout.result} />
          {selectedOffer && (
            <Button
              label={`Subscribe for ${formatPlanPrice(selectedOffer)}`}
              busy={checkout.activeTask === 'purchase'}
              disabled={checkout.result?.status === 'delayed'}
              onPress={() => checkout.purchaseProduct(selectedOffer.id)}
            />
          )}
          <View>
            {selectedOffer && (
              <AppText
                variant="caption"
                tone="secondary"
                align="center"
                maxFontSizeMultiplier={1.5}
              >
                Renews every {formatPlanPeriod(selectedOffer)} until you cancel in your store’s
                settings. Daylit stays free without Plus.
              </AppText>
            )}
            {!isCompact && links}
          </View>
        </>
      }
    >
      {isCompact && plans}
      <PerkList leadingPerk={perk} />
      <View style={styles.bottom}>{isCompact ? links : plans}</View>
    </PaywallLayout>
  );
}

function getHeadline(perk: Perk | undefined, likedYou: { count: number; label: string | null }) {
  if (!perk) return 'More ways to meet your person';
  if (perk !== 'likedYou' || likedYou.label === null) return PERK_COPY[perk].headline;
  return likedYou.count === 1
    ? 'See the person who likes you'
    : `See the ${likedYou.label} people who like you`;
}

const styles = StyleSheet.create({
  plans: { gap: spacing.sm },
  bottom: { flexGrow: 1, justifyContent: 'flex-end' },
});
