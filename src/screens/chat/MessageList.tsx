import { useEffect, useRef, useState } from 'react';
import { ActivityIndicator, FlatList, StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { colors, spacing } from '../../config/theme';
import type { OlderPageStatus } from '../../hooks/chat/useMessageHistory';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useServerTime } from '../../hooks/useServerTime';
import { MessageRow } from './MessageRow';
import type { TimelineRow } from './timeline';

/** Within this distance of the newest message, the list follows new messages. */
const FOLLOW_DISTANCE = 240;
const INITIAL_ROW_COUNT = 16;

type MessageListProps = {
  rows: TimelineRow[];
  peerName: string;
  previousReadAt: number;
  olderPageStatus: OlderPageStatus;
  onLoadOlder: () => void;
};

export function MessageList({
  rows,
  peerName,
  previousReadAt,
  olderPageStatus,
  onLoadOlder,
}: MessageListProps) {
  const now = useServerTime();
  const listRef = useRef<FlatList<TimelineRow>>(null);
  /** The newest message when the member scrolled away from the end; undefined at the end. */
  const [lastFollowedId, setLastFollowedId] = useState<string>();
  const [newestRow] = rows;
  const newestId = newestRow?.message.id;
  const newestOutgoingId = newestRow?.outgoingItem?.id;

  useEffect(() => {
    if (newestOutgoingId) listRef.current?.scrollToOffset({ offset: 0 });
  }, [newestOutgoingId]);
  useAnnouncement(newestRow && describeUnreadText(newestRow, peerName, previousReadAt));

  return (
    <View style={styles.container}>
      <FlatList
        ref={listRef}
        inverted
        role="log"
        aria-label="Messages"
        tabIndex={0}
        data={rows}
        keyExtractor={(row) => row.message.id}
        renderItem={({ item }) => (
          <MessageRow {...item} peerName={peerName} previousReadAt={previousReadAt} now={now} />
        )}
        ListFooterComponent={<OlderPageIndicator status={olderPageStatus} onRetry={onLoadOlder} />}
        initialNumToRender={INITIAL_ROW_COUNT}
        onEndReached={olderPageStatus === 'failed' ? undefined : onLoadOlder}
        onEndReachedThreshold={0.5}
        maintainVisibleContentPosition={{
          minIndexForVisible: 0,
          autoscrollToTopThreshold: FOLLOW_DISTANCE,
        }}
        onScroll={({ nativeEvent }) => {
          const isFollowing = nativeEvent.contentOffset.y < FOLLOW_DISTANCE;
          setLastFollowedId(isFollowing ? undefined : (lastFollowedId ?? newestId));
        }}
        keyboardShouldPersistTaps="handled"
        // Android cannot select text in rows that the list detaches.
        removeClippedSubviews={false}
        indicatorStyle="white"
        contentContainerStyle={styles.content}
      />
      {lastFollowedId !== undefined && (
        <IconButton
          icon="arrow-down"
          variant="white"
          label={lastFollowedId === newestId ? 'Go to the latest message' : 'Go to new messages'}
          dot={lastFollowedId !== newestId}
          onPress={() => listRef.current?.scrollToOffset({ offset: 0 })}
          style={styles.jumpButton}
        />
      )}
    </View>
  );
}

function describeUnreadText({ message, isOwn }: TimelineRow, peerName: string, readAt: number) {
  const isUnreadText = !isOwn && message.kind === 'text' && message.createdAt > readAt;
  return isUnreadText ? `${peerName}: ${message.text}` : null;
}

function OlderPageIndicator({ status, onRetry }: { status: OlderPageStatus; onRetry: () => void }) {
  if (status === 'idle') return null;
  if (status === 'failed') {
    return (
      <Button label="Earlier messages didn’t load. Try again" variant="link" onPress={onRetry} />
    );
  }
  return (
    <ActivityIndicator
      aria-label="Loading earlier messages"
      color={colors.accent}
      style={styles.spinner}
    />
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, borderTopWidth: StyleSheet.hairlineWidth, borderColor: colors.cardBorder },
  content: { paddingHorizontal: spacing.gutter },
  spinner: { padding: spacing.lg },
  jumpButton: { position: 'absolute', bottom: spacing.sm, alignSelf: 'center' },
});
