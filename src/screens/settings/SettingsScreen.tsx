import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';

export function SettingsScreen() {
  return <Screen header={<ScreenHeader large title="Settings" />}>{null}</Screen>;
}
