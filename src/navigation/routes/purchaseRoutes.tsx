import type { Perk, PowerUp } from '@daylit/domain/model/billing';
import { PaywallScreen } from '../../screens/paywall/PaywallScreen';
import { StoreScreen } from '../../screens/powerUpStore/StoreScreen';
import { TravelScreen } from '../../screens/travel/TravelScreen';
import { RootStack } from '../RootStack';

/** `actionId` identifies the deferred action to run after the purchase. */
export type PurchaseRouteParams = {
  Paywall: { perk?: Perk; actionId?: string } | undefined;
  Store: { powerUp?: PowerUp; actionId?: string } | undefined;
  Travel: undefined;
};

export const purchaseRoutes = (
  <>
    <RootStack.Screen
      name="Paywall"
      component={PaywallScreen}
      options={{ animation: 'slide_from_bottom' }}
    />
    <RootStack.Screen name="Store" component={StoreScreen} />
    <RootStack.Screen name="Travel" component={TravelScreen} />
  </>
);
