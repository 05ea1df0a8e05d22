import { compact } from 'es-toolkit';
import { FlatList, StyleSheet, View } from 'react-native';
import { AccentFill } from '../../components/AccentFill';
import { AppText } from '../../components/AppText';
import { Avatar } from '../../components/Avatar';
import { NotificationDot } from '../../components/NotificationDot';
import { SectionHeader } from '../../components/SectionHeader';
import { Skeleton } from '../../components/Skeleton';
import { Touchable } from '../../components/Touchable';
import { colors, radii, sizes, spacing, typography } from '../../config/theme';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import type { Conversation } from '../../store/conversations/conversationSelectors';

type NewMatchesRowProps = {
  conversations: Conversation[];
  onEndReached: () => void;
};

export function NewMatchesRow({ conversations, onEndReached }: NewMatchesRowProps) {
  return (
    <View style={styles.section}>
      <SectionHeader title="New matches" />
      <FlatList
        horizontal
        data={conversations}
        keyExtractor={({ match }) => match.id}
        renderItem={({ item }) => <NewMatchTile {...item} />}
        onEndReached={onEndReached}
        showsHorizontalScrollIndicator={false}
        style={styles.list}
        contentContainerStyle={styles.tiles}
      />
    </View>
  );
}

function NewMatchTile({ match, peer, isUnread }: Conversation) {
  const navigation = useRootNavigation();
  return (
    <Touchable
      label={compact([peer?.name, 'new match', isUnread && 'unread']).join(', ')}
      onPress={() => navigation.navigate('Chat', { matchId: match.id })}
      style={styles.tile}
    >
      <View style={styles.ring}>
        {isUnread && <AccentFill />}
        <View style={styles.ringGap}>
          <Avatar image={peer?.photo} size={sizes.avatar} />
        </View>
      </View>
      {isUnread && <NotificationDot style={styles.dot} />}
      {peer ? (
        <AppText variant="label" numberOfLines={1} maxFontSizeMultiplier={1.4}>
          {peer.name}
        </AppText>
      ) : (
        <Skeleton width="60%" height={typography.label.lineHeight} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.md },
  list: { marginHorizontal: -spacing.gutter },
  tiles: { gap: spacing.md, paddingHorizontal: spacing.gutter },
  tile: { width: 74, alignItems: 'center', gap: spacing.xs },
  ring: { padding: 2, borderRadius: radii.pill, overflow: 'hidden', backgroundColor: colors.track },
  ringGap: { padding: 3, borderRadius: radii.pill, backgroundColor: colors.page },
  dot: {
    position: 'absolute',
    top: 2,
    right: 2,
    width: 18,
    height: 18,
    borderWidth: 3,
    borderColor: colors.page,
  },
});
