import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';

export function DiscoverScreen() {
  return <Screen header={<ScreenHeader large title="Discover" />}>{null}</Screen>;
}
