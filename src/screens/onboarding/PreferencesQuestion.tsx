import { Button } from '../../components/Button';
import { PreferenceSliders } from '../../components/PreferenceSliders';
import { useOnboardingDraft } from '../../hooks/onboarding/useOnboardingDraft';
import { OnboardingPage } from './OnboardingPage';
import type { QuestionProps } from './onboardingSteps';

export function PreferencesQuestion({ onDone }: QuestionProps) {
  const { prefs, updateDraft } = useOnboardingDraft();
  return (
    <OnboardingPage
      step="preferences"
      title="How old, and how far?"
      subtitle="People who fit come first. You may still see a few others."
      footer={<Button label="Continue" onPress={onDone} />}
    >
      <PreferenceSliders value={prefs} onChange={(value) => updateDraft({ prefs: value })} />
    </OnboardingPage>
  );
}
