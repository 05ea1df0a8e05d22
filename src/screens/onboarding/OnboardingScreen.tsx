import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';

export function OnboardingScreen() {
  return <Screen header={<ScreenHeader large title="Onboarding" />}>{null}</Screen>;
}
