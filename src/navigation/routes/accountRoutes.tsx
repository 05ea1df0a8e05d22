import type { CodeDestination } from '../../hooks/signIn/useCodeRequest';
import { LocationScreen } from '../../screens/account/LocationScreen';
import { PasskeysScreen } from '../../screens/account/PasskeysScreen';
import { FirstPhotoScreen } from '../../screens/onboarding/FirstPhotoScreen';
import { OnboardingQuestionScreen } from '../../screens/onboarding/OnboardingQuestionScreen';
import { OnboardingScreen } from '../../screens/onboarding/OnboardingScreen';
import type { QuestionStep } from '../../screens/onboarding/onboardingSteps';
import { CodeEntryScreen } from '../../screens/signIn/CodeEntryScreen';
import { EmailSignInScreen } from '../../screens/signIn/EmailSignInScreen';
import { PhoneSignInScreen } from '../../screens/signIn/PhoneSignInScreen';
import { WelcomeScreen } from '../../screens/signIn/WelcomeScreen';
import { RootStack } from '../RootStack';

export type AccountRouteParams = {
  Welcome: undefined;
  EmailSignIn: undefined;
  PhoneSignIn: undefined;
  CodeEntry: { destination: CodeDestination; resendAfterMs: number };
  Onboarding: undefined;
  OnboardingQuestion: { step: QuestionStep };
  FirstPhoto: undefined;
  Location: undefined;
  Passkeys: undefined;
};

export const signInRoutes = (
  <>
    <RootStack.Screen name="Welcome" component={WelcomeScreen} />
    <RootStack.Screen name="EmailSignIn" component={EmailSignInScreen} />
    <RootStack.Screen name="PhoneSignIn" component={PhoneSignInScreen} />
    <RootStack.Screen name="CodeEntry" component={CodeEntryScreen} />
  </>
);

export const onboardingRoutes = (
  <>
    <RootStack.Screen name="Onboarding" component={OnboardingScreen} />
    <RootStack.Screen name="OnboardingQuestion" component={OnboardingQuestionScreen} />
    <RootStack.Screen name="FirstPhoto" component={FirstPhotoScreen} />
  </>
);

export const accountRoutes = (
  <>
    <RootStack.Screen name="Location" component={LocationScreen} />
    <RootStack.Screen name="Passkeys" component={PasskeysScreen} />
  </>
);
