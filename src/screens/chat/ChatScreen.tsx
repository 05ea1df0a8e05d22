import { useState } from 'react';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useChatMatch } from '../../hooks/chat/useChatMatch';
import { useCloseOnRemoval } from '../../hooks/chat/useCloseOnRemoval';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import type { RootScreenProps } from '../../navigation/routeParams';
import { ReportSheet } from '../safety/ReportSheet';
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
  const [report, setReport] = useState({ isOpen: false, peerName: '' });
  const openReport = (peerName: string) => setReport({ isOpen: true, peerName });
  useCloseOnRemoval(peerId);

  if (match === undefined && !hasEnded) {
    return (
      <Screen scroll header={<ScreenHeader onBack={() => navigation.goBack()} />}>
        <ChatLoadingState />
      </Screen>
    );
  }

  return (
    <>
      {match && !hasEnded ? (
        <ActiveChat match={match} peerId={peerId} onReport={openReport} />
      ) : (
        <EndedChat matchId={matchId} peerId={peerId} match={match ?? null} onReport={openReport} />
      )}
      {/* Rendered here, so that a half-written report survives an unmatch by the peer. */}
      <ReportSheet
        visible={report.isOpen}
        onClose={() => setReport({ ...report, isOpen: false })}
        userId={peerId}
        name={report.peerName}
      />
    </>
  );
}
