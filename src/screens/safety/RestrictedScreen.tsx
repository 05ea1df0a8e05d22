import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';

export function RestrictedScreen() {
  return <Screen header={<ScreenHeader large title="Restricted" />}>{null}</Screen>;
}
