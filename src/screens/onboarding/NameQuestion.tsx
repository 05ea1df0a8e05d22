import { PROFILE_LIMITS } from '@daylit/domain/limits/profile';
import { nameSchema } from '@daylit/domain/profile/profileSchemas';
import { useIsFocused } from '@react-navigation/native';
import { Button } from '../../components/Button';
import { TextField } from '../../components/TextField';
import { useAnswerValidation } from '../../hooks/onboarding/useAnswerValidation';
import { useOnboardingDraft } from '../../hooks/onboarding/useOnboardingDraft';
import { OnboardingPage } from './OnboardingPage';
import type { QuestionProps } from './onboardingSteps';

export function NameQuestion({ onDone }: QuestionProps) {
  const isFocused = useIsFocused();
  const { draft, updateDraft } = useOnboardingDraft();
  const { submitAnswer, error } = useAnswerValidation(nameSchema, draft.name, onDone);
  return (
    <OnboardingPage
      step="name"
      title="What’s your name?"
      subtitle="The one you go by. It appears on your profile."
      footer={<Button label="Continue" onPress={submitAnswer} />}
    >
      <TextField
        label="First name"
        value={draft.name}
        error={error}
        characterLimit={PROFILE_LIMITS.maxNameLength}
        onChangeText={(name) => updateDraft({ name })}
        onSubmitEditing={submitAnswer}
        autoFocus={isFocused}
        autoCapitalize="words"
        autoComplete="given-name"
        autoCorrect={false}
        returnKeyType="next"
      />
    </OnboardingPage>
  );
}
