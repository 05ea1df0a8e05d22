import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';

export function LocationScreen() {
  return <Screen header={<ScreenHeader large title="Location" />}>{null}</Screen>;
}
