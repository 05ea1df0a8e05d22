import { WelcomeScreen } from '../../screens/signIn/WelcomeScreen';
import { OnboardingScreen } from '../../screens/onboarding/OnboardingScreen';
import { LocationScreen } from '../../screens/account/LocationScreen';
import { PasskeysScreen } from '../../screens/account/PasskeysScreen';
import { RootStack } from '../RootStack';

export type AccountRouteParams = {
  Welcome: undefined;
  Onboarding: undefined;
  Location: undefined;
  Passkeys: undefined;
};

export const signInRoutes = (
  <>
    <RootStack.Screen name="Welcome" component={WelcomeScreen} />
  </>
);

export const onboardingRoutes = (
  <>
    <RootStack.Screen name="Onboarding" component={OnboardingScreen} />
  </>
);

export const accountRoutes = (
  <>
    <RootStack.Screen name="Location" component={LocationScreen} />
    <RootStack.Screen name="Passkeys" component={PasskeysScreen} />
  </>
);
