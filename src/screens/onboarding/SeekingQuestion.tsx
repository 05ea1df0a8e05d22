import { GENDERS } from '@daylit/domain/model/user';
import { SEEKING_LABELS } from '@daylit/domain/profile/genderLabels';
import { seekingSchema } from '@daylit/domain/profile/profileSchemas';
import { xor } from 'es-toolkit';
import { Button } from '../../components/Button';
import { RadioRow } from '../../components/RadioRow';
import { useAnswerValidation } from '../../hooks/onboarding/useAnswerValidation';
import { useOnboardingDraft } from '../../hooks/onboarding/useOnboardingDraft';
import { ChoiceGroup } from './ChoiceGroup';
import { OnboardingPage } from './OnboardingPage';
import type { QuestionProps } from './onboardingSteps';

export function SeekingQuestion({ onDone }: QuestionProps) {
  const { draft, updateDraft } = useOnboardingDraft();
  const { submitAnswer, error } = useAnswerValidation(seekingSchema, draft.seeking, onDone);
  return (
    <OnboardingPage
      step="seeking"
      title="Who do you want to see?"
      subtitle="Pick everyone you’re open to meeting. This isn’t shown on your profile."
      footer={<Button label="Continue" onPress={submitAnswer} />}
    >
      <ChoiceGroup role="group" label="Who you want to see" error={error}>
        {GENDERS.map((gender) => (
          <RadioRow
            key={gender}
            role="checkbox"
            title={SEEKING_LABELS[gender]}
            selected={draft.seeking.includes(gender)}
            onPress={() => updateDraft({ seeking: xor(draft.seeking, [gender]) })}
          />
        ))}
      </ChoiceGroup>
    </OnboardingPage>
  );
}
