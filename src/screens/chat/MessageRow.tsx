import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { spacing } from '../../config/theme';
import { formatSeparatorTime } from './chatText';
import { DeliveryFailure } from './DeliveryFailure';
import { GameCard } from './games/GameCard';
import { TextBubble } from './TextBubble';
import type { TimelineRow } from './timeline';

type MessageRowProps = TimelineRow & {
  peerName: string;
  previousReadAt: number;
  now: number;
};

export const MessageRow = memo(function MessageRow({
  message,
  outgoingItem,
  isOwn,
  hasSeparator,
  continuesGroup,
  isNewest,
  peerName,
  previousReadAt,
  now,
}: MessageRowProps) {
  const status = outgoingItem?.delivery.status ?? 'sent';
  const isAnsweredGame = message.kind === 'game' && message.state === 'answered';
  const showsStatus = isOwn && isNewest && status !== 'failed' && !isAnsweredGame;
  return (
    <View
      style={[isOwn ? styles.own : styles.incoming, continuesGroup ? styles.grouped : styles.first]}
    >
      {hasSeparator && (
        <AppText variant="caption" tone="muted" style={styles.separator}>
          {formatSeparatorTime(message.createdAt, now)}
        </AppText>
      )}
      {message.kind === 'text' ? (
        <TextBubble
          text={message.text}
          senderName={isOwn ? 'You' : peerName}
          isOwn={isOwn}
          isSent={status === 'sent'}
          continuesGroup={continuesGroup}
        />
      ) : (
        <GameCard
          message={message}
          viewer={{ isSender: isOwn, peerName }}
          previousReadAt={previousReadAt}
        />
      )}
      {outgoingItem?.delivery.status === 'failed' && (
        <DeliveryFailure item={outgoingItem} refusal={outgoingItem.delivery.refusal} />
      )}
      {showsStatus && (
        <AppText variant="caption" tone="muted" style={styles.status}>
          {status === 'sending' ? 'Sending…' : 'Sent'}
        </AppText>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  own: { alignItems: 'flex-end' },
  incoming: { alignItems: 'flex-start' },
  first: { paddingTop: 10 },
  grouped: { paddingTop: 3 },
  separator: { alignSelf: 'center', paddingTop: spacing.sm, paddingBottom: spacing.md },
  status: { paddingTop: spacing.xs },
});
