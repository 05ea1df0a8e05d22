import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';

export function AlbumScreen() {
  return <Screen header={<ScreenHeader large title="Album" />}>{null}</Screen>;
}
