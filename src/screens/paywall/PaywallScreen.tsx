import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';

export function PaywallScreen() {
  return <Screen header={<ScreenHeader large title="Paywall" />}>{null}</Screen>;
}
