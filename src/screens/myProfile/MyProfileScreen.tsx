import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';

export function MyProfileScreen() {
  return <Screen header={<ScreenHeader large title="MyProfile" />}>{null}</Screen>;
}
