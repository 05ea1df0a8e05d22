import { CHAT_LIMITS } from '@daylit/domain/limits/chat';
import type { Match } from '@daylit/domain/model/matching';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import type { ButtonProps } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Panel } from '../../components/Panel';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { spacing } from '../../config/theme';
import { useCachedPeer } from '../../hooks/chat/useMatchPeer';
import { useOutgoingItems } from '../../hooks/chat/useOutgoingItems';
import { useUnmatch } from '../../hooks/chat/useUnmatch';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { useServerTime } from '../../hooks/useServerTime';
import { formatDayAndMonth } from '../../utils/formatDate';
import { describeMatchDate, UNKNOWN_FORMER_PEER_NAME } from './chatText';

type EndedChatProps = {
  matchId: string;
  peerId: string;
  /** Null when the conversation is no longer in the member's Matches. */
  match: Match | null;
  onReport: (peerName: string) => void;
};

function describeEnding(match: Match | null): string {
  const summary = 'Neither of you can read it or write in it now.';
  if (!match?.endedAt) return summary;
  const lastReportDay = formatDayAndMonth(match.endedAt + CHAT_LIMITS.endedMatchRetentionMs);
  return `${summary} If something wasn’t right, you can still report it before ${lastReportDay}.`;
}

/** The same for an unmatch, a block, a ban and a deleted account. */
export function EndedChat({ matchId, peerId, match, onReport }: EndedChatProps) {
  const navigation = useRootNavigation();
  const now = useServerTime();
  const name = useCachedPeer(matchId)?.name ?? UNKNOWN_FORMER_PEER_NAME;
  const removeConversation = useUnmatch(peerId, {
    title: 'Remove this conversation?',
    message: 'You won’t be able to report it from Matches afterwards.',
    confirmLabel: 'Remove',
  });
  const goBack = () => navigation.goBack();

  const actions: ButtonProps[] = match
    ? [
        { label: 'Report', icon: 'flag', variant: 'secondary', onPress: () => onReport(name) },
        { label: 'Remove from Matches', variant: 'link', onPress: removeConversation },
      ]
    : [{ label: 'Go back', variant: 'secondary', onPress: goBack }];

  const header = (
    <ScreenHeader title={name} onBack={goBack}>
      {match && (
        <AppText variant="caption" tone="secondary">
          {describeMatchDate(match.createdAt, now)}
        </AppText>
      )}
    </ScreenHeader>
  );

  return (
    <Screen scroll header={header}>
      <EmptyState
        icon="comment-slash"
        title="This conversation has ended"
        text={describeEnding(match)}
        actions={actions}
      />
      <UnsentMessages matchId={matchId} />
    </Screen>
  );
}

function UnsentMessages({ matchId }: { matchId: string }) {
  const unsentItems = useOutgoingItems(matchId)
    .filter((item) => item.type === 'writeMessage')
    .filter((item) => item.delivery.status === 'failed');
  if (unsentItems.length === 0) return null;
  return (
    <Panel style={styles.unsent}>
      <AppText variant="captionStrong" tone="danger">
        Not sent, because the conversation ended first
      </AppText>
      {unsentItems.map((item) => (
        <AppText key={item.id} selectable>
          {item.input.text}
        </AppText>
      ))}
    </Panel>
  );
}

const styles = StyleSheet.create({
  unsent: { gap: spacing.sm },
});
