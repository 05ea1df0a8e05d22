import { useEffect } from 'react';
import { useOnboardingDraft } from '../../hooks/onboarding/useOnboardingDraft';
import { useAccountDocument } from '../../hooks/useAccount';
import type { RootScreenProps } from '../../navigation/routeParams';
import { QUESTION_STEPS } from './onboardingSteps';

/** Replaces itself with the stack of steps reached so far, so Back works after a restart too. */
export function OnboardingScreen({ navigation }: RootScreenProps<'Onboarding'>) {
  const { questionIndex } = useOnboardingDraft().draft;
  const hasProfile = Boolean(useAccountDocument('user'));

  useEffect(() => {
    const routes = hasProfile
      ? [{ name: 'FirstPhoto' as const }]
      : QUESTION_STEPS.slice(0, questionIndex + 1).map((step) => ({
          name: 'OnboardingQuestion' as const,
          params: { step },
        }));
    navigation.reset({ index: routes.length - 1, routes });
  }, [navigation, hasProfile, questionIndex]);

  return null;
}
