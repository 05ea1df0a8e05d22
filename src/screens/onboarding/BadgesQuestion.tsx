import { PROFILE_LIMITS } from '@daylit/domain/limits/profile';
import { identityBadgeIdsSchema } from '@daylit/domain/profile/profileSchemas';
import { Button } from '../../components/Button';
import { FieldError } from '../../components/FieldError';
import { IdentityBadgePicker } from '../../components/IdentityBadgePicker';
import { useAnswerValidation } from '../../hooks/onboarding/useAnswerValidation';
import { useOnboardingDraft } from '../../hooks/onboarding/useOnboardingDraft';
import { OnboardingPage } from './OnboardingPage';
import type { QuestionProps } from './onboardingSteps';

const { maxIdentityBadges } = PROFILE_LIMITS;

export function BadgesQuestion({ onDone }: QuestionProps) {
  const { draft, updateDraft } = useOnboardingDraft();
  const badgeIds = draft.identityBadgeIds;
  const { submitAnswer, error } = useAnswerValidation(identityBadgeIdsSchema, badgeIds, onDone);
  return (
    <OnboardingPage
      step="badges"
      title="What sounds like you?"
      subtitle={`Pick up to ${maxIdentityBadges}. People who share them come first.`}
      footer={
        <>
          <FieldError message={error} />
          <Button
            label={badgeIds.length > 0 ? `Continue with ${badgeIds.length}` : 'Continue'}
            onPress={submitAnswer}
          />
        </>
      }
    >
      <IdentityBadgePicker
        selectedIds={badgeIds}
        maxCount={maxIdentityBadges}
        onChange={(identityBadgeIds) => updateDraft({ identityBadgeIds })}
      />
    </OnboardingPage>
  );
}
