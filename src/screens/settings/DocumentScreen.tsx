import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';

export function DocumentScreen() {
  return <Screen header={<ScreenHeader large title="Document" />}>{null}</Screen>;
}
