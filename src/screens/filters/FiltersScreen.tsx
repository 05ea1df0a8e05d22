import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';

export function FiltersScreen() {
  return <Screen header={<ScreenHeader large title="Filters" />}>{null}</Screen>;
}
