import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useChatMatch } from '../../hooks/chat/useChatMatch';
import { useCloseOnRemoval } from '../../hooks/chat/useCloseOnRemoval';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import type { RootScreenProps } from '../../navigation/routeParams';
import { ActiveChat } from './ActiveChat';
import { ChatLoadingState } from './ChatLoadingState';
import { EndedChat } from './EndedChat';

export function ChatScreen({ route }: RootScreenProps<'Chat'>) {
  // A push can change the parameters of the open screen; the key resets every part's state.
  return <ChatContent key={route.params.matchId} matchId={route.params.matchId} />;
}

function ChatContent({ matchId }: { matchId: string }) {
  const navigation = useRootNavigation();
  const { match, peerId, hasEnded } = useChatMatch(matchId);
  useCloseOnRemoval(peerId);

  if (hasEnded) return <EndedChat matchId={matchId} peerId={peerId} match={match ?? null} />;
  if (match) return <ActiveChat match={match} peerId={peerId} />;
  return (
    <Screen scroll header={<ScreenHeader onBack={() => navigation.goBack()} />}>
      <ChatLoadingState />
    </Screen>
  );
}
