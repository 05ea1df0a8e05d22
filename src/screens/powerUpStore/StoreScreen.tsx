import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';

export function StoreScreen() {
  return <Screen header={<ScreenHeader large title="Store" />}>{null}</Screen>;
}
