import type { MemberCard } from '@daylit/domain/contract/cards';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { BadgeChip } from '../../components/BadgeChip';
import { ButtonStack } from '../../components/ButtonStack';
import { ChipRow } from '../../components/ChipRow';
import { Overlay } from '../../components/Overlay';
import { Screen } from '../../components/Screen';
import { colors, spacing } from '../../config/theme';
import { useCardComparison } from '../../hooks/discover/useCardComparison';
import { useUnseenMatch } from '../../hooks/discover/useUnseenMatch';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useIsCompactHeight } from '../../hooks/useIsCompactHeight';
import { usePorts } from '../../hooks/usePorts';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { MatchPortraits } from './MatchPortraits';

export function MatchModal() {
  const navigation = useRootNavigation();
  const { unseenMatch, acknowledgeMatch } = useUnseenMatch();

  function openChat(matchId: string) {
    acknowledgeMatch();
    navigation.navigate('Chat', { matchId });
  }

  return (
    <Overlay
      visible={unseenMatch !== null}
      onClose={acknowledgeMatch}
      label="New match"
      backdropColor={colors.page}
    >
      {unseenMatch && (
        <MatchAnnouncement
          key={unseenMatch.id}
          card={unseenMatch.card}
          onSendMessage={() => openChat(unseenMatch.id)}
          onKeepBrowsing={acknowledgeMatch}
        />
      )}
    </Overlay>
  );
}

type MatchAnnouncementProps = {
  card: MemberCard;
  onSendMessage: () => void;
  onKeepBrowsing: () => void;
};

function MatchAnnouncement({ card, onSendMessage, onKeepBrowsing }: MatchAnnouncementProps) {
  const { haptics } = usePorts();
  const { sharedBadges } = useCardComparison(card);
  const isCompact = useIsCompactHeight();
  const size = isCompact ? 'medium' : 'large';
  const title = `You and ${card.name} matched`;
  useAnnouncement(title);
  useEffect(() => haptics.playSuccess(), [haptics]);

  return (
    <Screen
      scroll
      scrollProps={{ tabIndex: 0 }}
      contentStyle={styles.content}
      footer={
        <ButtonStack
          actions={[
            { label: 'Send message', size, onPress: onSendMessage },
            { label: 'Keep browsing', size, onPress: onKeepBrowsing },
          ]}
        />
      }
    >
      <MatchPortraits isCompact={isCompact} peerPhoto={card.photos[0]} />
      <View style={styles.text}>
        <AppText variant={isCompact ? 'dialog' : 'hero'} align="center">
          {title}
        </AppText>
        <AppText variant={isCompact ? 'small' : 'body'} tone="secondary" align="center">
          Your albums are now open to each other.
        </AppText>
      </View>
      <ChipRow centered>
        {sharedBadges.map((badge) => (
          <BadgeChip key={badge.id} badge={badge} selected />
        ))}
      </ChipRow>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center', gap: spacing.lg, overflow: 'hidden' },
  text: { gap: spacing.sm },
});
