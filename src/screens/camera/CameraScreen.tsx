import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';

export function CameraScreen() {
  return <Screen header={<ScreenHeader large title="Camera" />}>{null}</Screen>;
}
