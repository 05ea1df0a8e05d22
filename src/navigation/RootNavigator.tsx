import { DarkTheme, NavigationContainer } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { colors, motion } from '../config/theme';
import { usePushTokenRemoval } from '../hooks/notifications/usePushTokenRemoval';
import { useAppStage, type AppStage } from '../hooks/useAppStage';
import { useConfirmControls } from '../hooks/useConfirm';
import { useOutboxRefusalToasts } from '../hooks/useOutboxRefusalToasts';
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

const SCREEN_OPTIONS = {
  headerShown: false,
  animationDuration: motion.screenMs,
  // From iOS 26 a back swipe starts anywhere by default, which competes with the sliders.
  fullScreenGestureEnabled: false,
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
  // A push or a sanction can replace the screen that asked for a confirmation.
  const { cancelConfirmation } = useConfirmControls();
  usePushTokenRemoval();
  useOutboxRefusalToasts();
  return (
    <NavigationContainer
      theme={NAVIGATION_THEME}
      documentTitle={{ enabled: false }}
      onStateChange={cancelConfirmation}
    >
      <RootStack.Navigator screenOptions={SCREEN_OPTIONS}>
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
