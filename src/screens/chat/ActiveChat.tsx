import type { Match } from '@daylit/domain/model/matching';
import { intersection } from 'es-toolkit';
import { useMemo, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Banner } from '../../components/Banner';
import { Screen } from '../../components/Screen';
import { spacing } from '../../config/theme';
import { useMatchPeer } from '../../hooks/chat/useMatchPeer';
import { useMessageHistory } from '../../hooks/chat/useMessageHistory';
import { useOutgoingItems } from '../../hooks/chat/useOutgoingItems';
import { useReadMarker } from '../../hooks/chat/useReadMarker';
import { useOwnUser } from '../../hooks/useAccount';
import { ChatHeader } from './ChatHeader';
import { ChatIntro } from './ChatIntro';
import { ChatLoadingState } from './ChatLoadingState';
import { UNKNOWN_PEER_NAME } from './chatText';
import { GameSheet } from './games/GameSheet';
import { listUnusedPrompts } from './listUnusedPrompts';
import { MessageComposer } from './MessageComposer';
import { MessageList } from './MessageList';
import { buildTimeline } from './timeline';

type ActiveChatProps = { match: Match; peerId: string; onReport: (peerName: string) => void };

export function ActiveChat({ match, peerId, onReport }: ActiveChatProps) {
  const user = useOwnUser();
  const peer = useMatchPeer(match);
  const { history, olderPageStatus, loadOlderPage } = useMessageHistory(match.id);
  const outgoingItems = useOutgoingItems(match.id);
  const messages = history?.messages;
  const previousReadAt = useReadMarker(match, messages);
  const [isGameSheetOpen, setIsGameSheetOpen] = useState(false);

  const rows = useMemo(
    () => buildTimeline(messages ?? [], outgoingItems, user.id),
    [messages, outgoingItems, user.id],
  );
  const peerName = peer?.name ?? UNKNOWN_PEER_NAME;
  const peerBadgeIds = peer?.badgeIds ?? [];
  const sharedBadgeIds = intersection(peerBadgeIds, user.identityBadgeIds);
  const prompts =
    peer && messages
      ? listUnusedPrompts({ sharedBadgeIds, peerBadgeIds, seed: match.id }, messages)
      : [];

  const footer =
    peer?.isAvailable === false ? (
      <Banner icon="pause" text={`${peerName} can’t get messages right now.`} />
    ) : (
      <MessageComposer
        matchId={match.id}
        peerName={peer?.name}
        prompts={prompts}
        onOpenGames={() => setIsGameSheetOpen(true)}
      />
    );

  return (
    <Screen
      padded={false}
      header={
        <ChatHeader match={match} peerId={peerId} peer={peer} onReport={() => onReport(peerName)} />
      }
      footer={footer}
    >
      {rows.length > 0 ? (
        <MessageList
          rows={rows}
          peerName={peerName}
          previousReadAt={previousReadAt}
          olderPageStatus={olderPageStatus}
          onLoadOlder={loadOlderPage}
        />
      ) : (
        <ScrollView tabIndex={0} contentContainerStyle={styles.placeholder}>
          {history ? (
            <ChatIntro peer={peer} sharedBadgeIds={sharedBadgeIds} />
          ) : (
            <ChatLoadingState />
          )}
        </ScrollView>
      )}
      <GameSheet
        visible={isGameSheetOpen}
        onClose={() => setIsGameSheetOpen(false)}
        match={match}
        peerName={peerName}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  placeholder: { flexGrow: 1, paddingHorizontal: spacing.gutter },
});
