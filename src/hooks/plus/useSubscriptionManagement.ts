import { usePorts } from '../usePorts';
import { useToast } from '../useToast';

export const MANAGEMENT_HINT = 'Manage your subscription in the App Store or Google Play.';

/** The props of a button that opens the store's subscription page; undefined without a store. */
export function useSubscriptionManagement() {
  const { billing } = usePorts();
  const showToast = useToast();
  if (!billing) return undefined;
  return {
    label: 'Manage subscription',
    onPress: () =>
      void billing.openSubscriptionManagement().catch(() => showToast(MANAGEMENT_HINT)),
  };
}
