import type { ReactNode } from 'react';
import { AppText } from '../../components/AppText';
import { ProgressBar } from '../../components/ProgressBar';
import { QuestionLayout } from '../../components/QuestionLayout';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { OnboardingMenu } from './OnboardingMenu';
import { ONBOARDING_STEPS } from './onboardingSteps';

type OnboardingPageProps = {
  step: (typeof ONBOARDING_STEPS)[number];
  title: string;
  subtitle: string;
  footer: ReactNode;
  children: ReactNode;
};

export function OnboardingPage({ step, footer, ...questionProps }: OnboardingPageProps) {
  const navigation = useRootNavigation();
  const stepNumber = ONBOARDING_STEPS.indexOf(step) + 1;
  const progressText = `${stepNumber} of ${ONBOARDING_STEPS.length}`;
  const isStackRoot = step === 'name' || step === 'photo';

  const header = (
    <ScreenHeader
      onBack={isStackRoot ? undefined : () => navigation.goBack()}
      right={
        <>
          <AppText aria-hidden variant="small" tone="secondary">
            {progressText}
          </AppText>
          <OnboardingMenu />
        </>
      }
    >
      <ProgressBar fraction={stepNumber / ONBOARDING_STEPS.length} label={`Step ${progressText}`} />
    </ScreenHeader>
  );

  return (
    <Screen scroll header={header} footer={footer}>
      <QuestionLayout {...questionProps} />
    </Screen>
  );
}
