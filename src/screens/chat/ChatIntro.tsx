import { getIdentityBadges } from '@daylit/domain/catalog/identityBadges';
import type { MatchPeer } from '@daylit/domain/contract/chat';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Avatar } from '../../components/Avatar';
import { BadgeChip } from '../../components/BadgeChip';
import { ChipRow } from '../../components/ChipRow';
import { Glow } from '../../components/Glow';
import { colors, spacing } from '../../config/theme';

const AVATAR_SIZE = 112;

type ChatIntroProps = {
  peer: MatchPeer | undefined;
  sharedBadgeIds: string[];
};

/** Fills a chat that has no messages yet. */
export function ChatIntro({ peer, sharedBadgeIds }: ChatIntroProps) {
  return (
    <View style={styles.intro}>
      <View style={styles.avatar}>
        <Glow color={colors.accent} intensity={0.4} spread={spacing.xxxl} />
        <Avatar image={peer?.photo} size={AVATAR_SIZE} />
      </View>
      <AppText variant="dialog" align="center">
        {peer ? `Say hello to ${peer.name}` : 'Say hello'}
      </AppText>
      <AppText tone="secondary" align="center">
        {sharedBadgeIds.length > 0
          ? 'Start with what you have in common, or break the ice with a game.'
          : 'Pick a prompt below, or break the ice with a game.'}
      </AppText>
      <ChipRow centered style={styles.badges}>
        {getIdentityBadges(sharedBadgeIds).map((badge) => (
          <BadgeChip key={badge.id} badge={badge} size="small" selected />
        ))}
      </ChipRow>
    </View>
  );
}

const styles = StyleSheet.create({
  intro: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.lg,
  },
  avatar: { marginVertical: spacing.md },
  badges: { paddingTop: spacing.sm },
});
