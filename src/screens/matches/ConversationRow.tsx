import { compact } from 'es-toolkit';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Avatar } from '../../components/Avatar';
import { NotificationDot } from '../../components/NotificationDot';
import { Skeleton } from '../../components/Skeleton';
import { Touchable } from '../../components/Touchable';
import { colors, radii, spacing } from '../../config/theme';
import { useOutgoingItems } from '../../hooks/chat/useOutgoingItems';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import type { Conversation } from '../../store/conversations/conversationSelectors';
import { formatActivityTime, UNKNOWN_FORMER_PEER_NAME } from '../chat/chatText';
import { getConversationPreview } from './conversationPreview';

const AVATAR_SIZE = 56;
const PREFIX_TONES = {
  You: 'muted',
  Sending: 'muted',
  Draft: 'accent',
  'Not sent': 'danger',
} as const;

type ConversationRowProps = Conversation & { now: number };

export const ConversationRow = memo(function ConversationRow({
  now,
  ...conversation
}: ConversationRowProps) {
  const { match, peer, isUnread } = conversation;
  const navigation = useRootNavigation();
  const { prefix, text } = getConversationPreview(conversation, useOutgoingItems(match.id));
  const hasEnded = match.state !== 'active';
  const name = peer?.name ?? (hasEnded ? UNKNOWN_FORMER_PEER_NAME : undefined);
  const isOwnTurn = conversation.isOwnTurn && prefix !== 'Sending';
  const time = formatActivityTime(match.lastActivityAt, now);
  const labelParts = [name, isUnread && 'unread', isOwnTurn && 'your turn', prefix, text, time];

  return (
    <Touchable
      label={compact(labelParts).join(', ')}
      onPress={() => navigation.navigate('Chat', { matchId: match.id })}
      style={styles.row}
    >
      <Avatar image={peer?.photo} size={AVATAR_SIZE} />
      <View style={styles.lines}>
        <View style={styles.line}>
          <View style={styles.title}>
            {name ? (
              <AppText
                variant="bodyStrong"
                tone={hasEnded ? 'muted' : 'primary'}
                numberOfLines={1}
                style={styles.name}
              >
                {name}
              </AppText>
            ) : (
              <Skeleton width="45%" height={spacing.lg} />
            )}
            {isOwnTurn && (
              <View style={styles.turnTag}>
                <AppText variant="captionStrong" tone="accent" maxFontSizeMultiplier={1.2}>
                  Your turn
                </AppText>
              </View>
            )}
          </View>
          <AppText variant="caption" tone="muted" maxFontSizeMultiplier={1.2}>
            {time}
          </AppText>
        </View>
        <View style={styles.line}>
          <AppText
            variant={isUnread ? 'label' : 'small'}
            tone={isUnread ? 'primary' : 'muted'}
            align="left"
            numberOfLines={1}
            style={styles.preview}
          >
            {prefix && (
              <AppText variant="small" tone={PREFIX_TONES[prefix]}>{`${prefix}: `}</AppText>
            )}
            {text}
          </AppText>
          {isUnread && <NotificationDot />}
        </View>
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: 10 },
  lines: { flex: 1, gap: 2 },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  name: { flexShrink: 1 },
  preview: { flex: 1 },
  turnTag: {
    paddingVertical: 2,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.accentTint,
  },
});
