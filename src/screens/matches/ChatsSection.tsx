import { FlatList, StyleSheet, View } from 'react-native';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { SectionHeader } from '../../components/SectionHeader';
import { spacing } from '../../config/theme';
import { useConversationList } from '../../hooks/chat/useConversationList';
import { useBottomInsets } from '../../hooks/useBottomInsets';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useServerTime } from '../../hooks/useServerTime';
import { PushPrompt } from '../notifications/PushPrompt';
import { ChatsPlaceholder } from './ChatsPlaceholder';
import { ConversationRow } from './ConversationRow';
import { NewMatchesRow } from './NewMatchesRow';

type ChatsSectionProps = { onOpenDiscover: () => void };

export function ChatsSection({ onOpenDiscover }: ChatsSectionProps) {
  const { newMatches, chats, isLoading, hasMore, hasPeerError, reloadPeers, loadMoreMatches } =
    useConversationList();
  const { tabBarInset } = useBottomInsets();
  const isOnline = useIsOnline();
  const now = useServerTime();

  const header = (
    <View style={styles.header}>
      {!isOnline && !isLoading && (
        <Banner icon="wifi" text="You’re offline. New messages arrive when you reconnect." />
      )}
      {isOnline && hasPeerError && (
        <Banner
          tone="error"
          text="Some names and photos didn’t load."
          action={{ label: 'Try again', onPress: reloadPeers }}
        />
      )}
      {isOnline && newMatches.length + chats.length > 0 && (
        <PushPrompt text="Want to know when a match writes to you?" />
      )}
      {newMatches.length > 0 && (
        <NewMatchesRow conversations={newMatches} onEndReached={() => loadMoreMatches('new')} />
      )}
      {chats.length > 0 && <SectionHeader title="Messages" />}
    </View>
  );

  return (
    <FlatList
      data={chats}
      keyExtractor={({ match }) => match.id}
      renderItem={({ item }) => <ConversationRow {...item} now={now} />}
      ListHeaderComponent={header}
      ListEmptyComponent={
        hasMore ? null : (
          <ChatsPlaceholder
            isLoading={isLoading}
            hasNewMatches={newMatches.length > 0}
            onOpenDiscover={onOpenDiscover}
          />
        )
      }
      ListFooterComponent={
        // A page of only new matches adds no row, so reaching the end cannot always load the next.
        hasMore && isOnline ? (
          <Button label="Show older chats" variant="link" onPress={() => loadMoreMatches('all')} />
        ) : null
      }
      onEndReached={() => loadMoreMatches('all')}
      onEndReachedThreshold={0.5}
      indicatorStyle="white"
      contentContainerStyle={[styles.content, { paddingBottom: tabBarInset }]}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.gutter },
  header: { gap: spacing.lg, paddingVertical: spacing.xs },
});
