import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';

export function BlockedMembersScreen() {
  return <Screen header={<ScreenHeader large title="BlockedMembers" />}>{null}</Screen>;
}
