import { GENDERS } from '@daylit/domain/model/user';
import { GENDER_LABELS } from '@daylit/domain/profile/genderLabels';
import { genderSchema } from '@daylit/domain/profile/profileSchemas';
import { Button } from '../../components/Button';
import { RadioRow } from '../../components/RadioRow';
import { useAnswerValidation } from '../../hooks/onboarding/useAnswerValidation';
import { useOnboardingDraft } from '../../hooks/onboarding/useOnboardingDraft';
import { ChoiceGroup } from './ChoiceGroup';
import { OnboardingPage } from './OnboardingPage';
import type { QuestionProps } from './onboardingSteps';

export function GenderQuestion({ onDone }: QuestionProps) {
  const { draft, updateDraft } = useOnboardingDraft();
  const { submitAnswer, error } = useAnswerValidation(genderSchema, draft.gender, onDone);
  return (
    <OnboardingPage
      step="gender"
      title="What’s your gender?"
      subtitle="Pick the one that fits best. You can change it at any time."
      footer={<Button label="Continue" onPress={submitAnswer} />}
    >
      <ChoiceGroup role="radiogroup" label="Gender" error={error}>
        {GENDERS.map((gender) => (
          <RadioRow
            key={gender}
            title={GENDER_LABELS[gender]}
            selected={draft.gender === gender}
            onPress={() => updateDraft({ gender })}
          />
        ))}
      </ChoiceGroup>
    </OnboardingPage>
  );
}
