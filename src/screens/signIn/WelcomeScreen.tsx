import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';

export function WelcomeScreen() {
  return <Screen header={<ScreenHeader large title="Welcome" />}>{null}</Screen>;
}
