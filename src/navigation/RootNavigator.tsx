import { DarkTheme, NavigationContainer } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { colors, motion } from '../config/theme';
import { usePushTokenRemoval } from '../hooks/notifications/usePushTokenRemoval';
import { useAppStage, type AppStage } from '../hooks/useAppStage';
import { AccountLoadingScreen } from '../screens/AccountLoadingScreen';
import { AccountDeletedScreen } from '../screens/settings/AccountDeletedScreen';
import { MainTabs } from './MainTabs';
import { MemberEffects } from './MemberEffects';
import { RootStack } from './RootStack';
import { accountRoutes, onboardingRoutes, signInRoutes } from './routes/accountRoutes';
import { chatRoutes } from './routes/chatRoutes';
import { discoverRoutes } from './routes/discoverRoutes';
import { cameraRoutes, photoRoutes } from './routes/photoRoutes';
import { purchaseRoutes } from './routes/purchaseRoutes';
import { restrictedRoutes, safetyRoutes } from './routes/safetyRoutes';
import { deletionRoutes, documentRoutes, settingsRoutes } from './routes/settingsRoutes';

const NAVIGATION_THEME = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, primary: colors.accent, background: colors.page },
};

/** The first route of a stage is its start screen. */
const ROUTES_BY_STAGE: Record<AppStage, ReactNode> = {
  signedOut: signInRoutes,
  loading: <RootStack.Screen name="AccountLoading" component={AccountLoadingScreen} />,
  onboarding: (
    <>
      {onboardingRoutes}
      {cameraRoutes}
      {deletionRoutes}
    </>
  ),
  restricted: (
    <>
      {restrictedRoutes}
      {deletionRoutes}
    </>
  ),
  deleted: <RootStack.Screen name="AccountDeleted" component={AccountDeletedScreen} />,
  member: (
    <>
      <RootStack.Screen name="Tabs" component={MainTabs} />
      {discoverRoutes}
      {chatRoutes}
      {cameraRoutes}
      {photoRoutes}
      {purchaseRoutes}
      {settingsRoutes}
      {accountRoutes}
      {safetyRoutes}
      {deletionRoutes}
    </>
  ),
};

export function RootNavigator() {
  const stage = useAppStage();
  usePushTokenRemoval();
  return (
    <NavigationContainer theme={NAVIGATION_THEME} documentTitle={{ enabled: false }}>
      <RootStack.Navigator
        screenOptions={{ headerShown: false, animationDuration: motion.screenMs }}
      >
        {/* The key closes screens that two stages share when the stage changes. */}
        <RootStack.Group navigationKey={stage}>
          {ROUTES_BY_STAGE[stage]}
          {documentRoutes}
        </RootStack.Group>
      </RootStack.Navigator>
      {stage === 'member' && <MemberEffects />}
    </NavigationContainer>
  );
}
