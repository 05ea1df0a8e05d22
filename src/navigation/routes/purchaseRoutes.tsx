import type { Perk, PowerUp } from '@daylit/domain/model/billing';
import { PaywallScreen } from '../../screens/paywall/PaywallScreen';
import { StoreScreen } from '../../screens/powerUpStore/StoreScreen';
import { RootStack } from '../RootStack';

export type PurchaseRouteParams = {
  Paywall: { perk?: Perk } | undefined;
  Store: { powerUp?: PowerUp } | undefined;
};

export const purchaseRoutes = (
  <>
    <RootStack.Screen name="Paywall" component={PaywallScreen} />
    <RootStack.Screen name="Store" component={StoreScreen} />
  </>
);
