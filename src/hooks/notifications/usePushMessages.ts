import type { PushMessage } from '@daylit/domain/push';
import { NavigationContainerRefContext, StackActions } from '@react-navigation/native';
import { isEqual } from 'es-toolkit';
import { useContext, useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';
import { useOwnUserId } from '../useAccountSession';
import { usePorts } from '../usePorts';
import { useRootNavigation } from '../useRootNavigation';

/** Displays incoming pushes, and opens the screen of one that is pressed. */
export function usePushMessages(): void {
  const { push, notifications, crashReporter } = usePorts();
  const userId = useOwnUserId();
  const navigation = useRootNavigation();
  const navigationContainer = useContext(NavigationContainerRefContext);

  function isChatOnScreen(matchId: string | undefined): boolean {
    const route = navigationContainer?.getCurrentRoute();
    return (
      AppState.currentState === 'active' &&
      route?.name === 'Chat' &&
      isEqual(route.params, { matchId })
    );
  }

  function openChat(matchId: string) {
    const topChat = navigationContainer
      ?.getRootState()
      ?.routes.findLast(({ name }) => name === 'Chat');
    // A second screen for the same chat would hold a stale draft.
    const isInStack = isEqual(topChat?.params, { matchId });
    navigation.dispatch(
      isInStack ? StackActions.popTo('Chat', { matchId }) : StackActions.push('Chat', { matchId }),
    );
  }

  const displayMessage = useEffectEvent(async (message: PushMessage) => {
    if (message.recipientId !== userId || isChatOnScreen(message.matchId)) return;
    await notifications.displayMessage(message);
  });

  const openMessage = useEffectEvent((message: PushMessage | null) => {
    if (message?.recipientId !== userId || isChatOnScreen(message.matchId)) return;
    const { kind, matchId } = message;
    if (kind === 'photoReminder') {
      navigation.navigate('Camera');
    } else if (matchId === undefined) {
      navigation.navigate('Tabs', { screen: 'Discover' }, { pop: true });
    } else {
      openChat(matchId);
    }
  });

  useEffect(() => {
    const reportError = (error: unknown) => crashReporter.reportError(error);
    notifications.getLaunchMessage().then((message) => openMessage(message), reportError);
    const stopPresses = notifications.onPress((message) => openMessage(message));
    const stopMessages = push?.onMessage(
      (message) => void displayMessage(message).catch(reportError),
    );
    return () => {
      stopPresses();
      stopMessages?.();
    };
  }, [push, notifications, crashReporter]);
}
