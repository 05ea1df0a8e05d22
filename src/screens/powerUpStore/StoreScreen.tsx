import { createOffers } from '@daylit/domain/billing/offers';
import { PACKS } from '@daylit/domain/billing/products';
import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { IconDisc } from '../../components/IconDisc';
import { PlusTag } from '../../components/PlusTag';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { spacing } from '../../config/theme';
import { useCheckout } from '../../hooks/plus/useCheckout';
import { useDeferredAction } from '../../hooks/plus/useDeferredAction';
import { useStorePrices } from '../../hooks/plus/useStorePrices';
import { useAccountDocument } from '../../hooks/useAccount';
import { useIsCompactHeight } from '../../hooks/useIsCompactHeight';
import type { RootScreenProps } from '../../navigation/routeParams';
import { CheckoutNotice } from '../paywall/CheckoutNotice';
import { MissingPrices } from '../paywall/MissingPrices';
import { BalanceTabs } from './BalanceTabs';
import { PackCard } from './PackCard';
import { formatCredits, POWER_UP_COPY } from './powerUpCopy';

export function StoreScreen({ navigation, route }: RootScreenProps<'Store'>) {
  const { powerUp: requestedPowerUp = 'superLikes', actionId } = route.params ?? {};
  const isCompact = useIsCompactHeight();
  const storePrices = useStorePrices();
  const checkout = useCheckout();
  const [powerUp, setPowerUp] = useState(requestedPowerUp);
  const [selectedId, setSelectedId] = useState<string>();

  const creditCount = useAccountDocument('balance')?.[requestedPowerUp] ?? 0;
  const [initialCreditCount] = useState(creditCount);
  useDeferredAction(actionId, actionId !== undefined && creditCount > initialCreditCount);

  const packs = PACKS.filter((pack) => pack.benefit === powerUp);
  const offers = storePrices.status === 'loaded' ? createOffers(packs, storePrices.prices) : [];
  const selectedOffer = offers.find((offer) => offer.id === selectedId) ?? offers[0];
  const { icon, tone, title, description } = POWER_UP_COPY[powerUp];

  return (
    <Screen
      scroll
      background="purchase"
      header={
        <ScreenHeader
          title="Store"
          onBack={() => navigation.goBack()}
          right={<PlusTag size="large" onPress={() => navigation.navigate('Paywall')} />}
        />
      }
      footer={
        <>
          <CheckoutNotice result={checkout.result} />
          {selectedOffer && (
            <Button
              label={`Get ${formatCredits(powerUp, selectedOffer.quantity)} for ${selectedOffer.displayPrice}`}
              busy={checkout.activeTask === 'purchase'}
              disabled={checkout.result?.status === 'delayed'}
              onPress={() => checkout.purchaseProduct(selectedOffer.id)}
            />
          )}
          <AppText variant="caption" tone="secondary" align="center" maxFontSizeMultiplier={1.5}>
            You pay once. Power-ups never expire.
          </AppText>
        </>
      }
      contentStyle={styles.content}
    >
      <BalanceTabs selected={powerUp} onSelect={setPowerUp} />
      <View style={styles.hero}>
        {!isCompact && <IconDisc icon={icon} tone={tone} size={96} glow />}
        <View style={styles.heroText}>
          <AppText variant={isCompact ? 'dialog' : 'hero'} align="center">
            {title}
          </AppText>
          <AppText variant={isCompact ? 'small' : 'body'} tone="secondary" align="center">
            {description}
          </AppText>
        </View>
      </View>
      {selectedOffer ? (
        <ScrollView
          horizontal
          role="radiogroup"
          aria-label="Pack"
          alwaysBounceHorizontal={false}
          style={styles.carousel}
          contentContainerStyle={styles.packs}
        >
          {offers.map((offer) => (
            <PackCard
              key={offer.id}
              offer={offer}
              selected={offer === selectedOffer}
              onPress={() => setSelectedId(offer.id)}
            />
          ))}
        </ScrollView>
      ) : (
        <MissingPrices storePrices={storePrices} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, paddingTop: spacing.xs, paddingBottom: spacing.xs },
  hero: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.xl },
  heroText: { gap: spacing.xs },
  carousel: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.gutter },
  packs: { flexGrow: 1, gap: spacing.sm, paddingHorizontal: spacing.gutter },
});
