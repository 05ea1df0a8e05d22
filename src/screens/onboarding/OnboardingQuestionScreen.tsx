import { useFocusEffect } from '@react-navigation/native';
import { useCallback, type ComponentType } from 'react';
import { useOnboardingDraft } from '../../hooks/onboarding/useOnboardingDraft';
import { useAccountDocument } from '../../hooks/useAccount';
import type { RootScreenProps } from '../../navigation/routeParams';
import { BadgesQuestion } from './BadgesQuestion';
import { BirthDateQuestion } from './BirthDateQuestion';
import { GenderQuestion } from './GenderQuestion';
import { LocationQuestion } from './LocationQuestion';
import { NameQuestion } from './NameQuestion';
import { QUESTION_STEPS, type QuestionProps, type QuestionStep } from './onboardingSteps';
import { PreferencesQuestion } from './PreferencesQuestion';
import { SeekingQuestion } from './SeekingQuestion';
import { StandardsQuestion } from './StandardsQuestion';

const QUESTIONS: Record<QuestionStep, ComponentType<QuestionProps>> = {
  name: NameQuestion,
  birthDate: BirthDateQuestion,
  gender: GenderQuestion,
  seeking: SeekingQuestion,
  preferences: PreferencesQuestion,
  badges: BadgesQuestion,
  location: LocationQuestion,
  standards: StandardsQuestion,
};

export function OnboardingQuestionScreen({
  navigation,
  route,
}: RootScreenProps<'OnboardingQuestion'>) {
  const { updateDraft } = useOnboardingDraft();
  const hasProfile = Boolean(useAccountDocument('user'));
  const questionIndex = QUESTION_STEPS.indexOf(route.params.step);
  const Question = QUESTIONS[route.params.step];

  useFocusEffect(
    useCallback(() => {
      if (hasProfile) navigation.reset({ index: 0, routes: [{ name: 'FirstPhoto' }] });
      else updateDraft({ questionIndex });
    }, [navigation, hasProfile, updateDraft, questionIndex]),
  );

  function openNextQuestion() {
    const step = QUESTION_STEPS[questionIndex + 1];
    // Unfocused after a double tap, or when a position arrives after the member has moved on.
    if (step && navigation.isFocused()) navigation.push('OnboardingQuestion', { step });
  }

  return <Question onDone={openNextQuestion} />;
}
