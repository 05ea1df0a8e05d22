import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';

export function ProfileViewScreen() {
  return <Screen header={<ScreenHeader large title="ProfileView" />}>{null}</Screen>;
}
