import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';

export function MatchesScreen() {
  return <Screen header={<ScreenHeader large title="Matches" />}>{null}</Screen>;
}
