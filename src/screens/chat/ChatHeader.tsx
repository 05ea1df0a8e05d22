import type { MatchPeer } from '@daylit/domain/contract/chat';
import type { Match } from '@daylit/domain/model/matching';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Avatar } from '../../components/Avatar';
import { IconButton } from '../../components/IconButton';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Touchable } from '../../components/Touchable';
import { sizes, spacing } from '../../config/theme';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { useServerTime } from '../../hooks/useServerTime';
import { ChatMenu } from './ChatMenu';
import { describeMatchDate, UNKNOWN_PEER_NAME } from './chatText';

/** In a narrower window the name needs the space, and the menu still opens the album. */
const MIN_WIDTH_FOR_ALBUM_BUTTON = 360;

type ChatHeaderProps = {
  match: Match;
  peerId: string;
  peer: MatchPeer | undefined;
  onReport: () => void;
};

export function ChatHeader({ match, peerId, peer, onReport }: ChatHeaderProps) {
  const navigation = useRootNavigation();
  const now = useServerTime();
  const isOnline = useIsOnline();
  const { width, fontScale } = useWindowDimensions();
  const name = peer?.name ?? UNKNOWN_PEER_NAME;
  const openProfile = () => navigation.navigate('ProfileView', { userId: peerId });
  const openAlbum = () => navigation.navigate('Album', { userId: peerId, name });

  return (
    <ScreenHeader
      onBack={() => navigation.goBack()}
      right={
        <>
          {width / fontScale >= MIN_WIDTH_FOR_ALBUM_BUTTON && (
            <IconButton icon="images" label={`${name}’s album`} onPress={openAlbum} />
          )}
          <ChatMenu
            peerId={peerId}
            name={name}
            onOpenProfile={openProfile}
            onOpenAlbum={openAlbum}
            onReport={onReport}
          />
        </>
      }
    >
      <Touchable label={`${name}’s profile`} onPress={openProfile} style={styles.peer}>
        <Avatar image={peer?.photo} size={sizes.touchTarget} />
        <View style={styles.lines}>
          <AppText variant="header" align="left" numberOfLines={1} maxFontSizeMultiplier={1.4}>
            {name}
          </AppText>
          <AppText variant="caption" tone="secondary" numberOfLines={1} maxFontSizeMultiplier={1.4}>
            {isOnline ? describeMatchDate(match.createdAt, now) : 'You’re offline'}
          </AppText>
        </View>
      </Touchable>
    </ScreenHeader>
  );
}

const styles = StyleSheet.create({
  peer: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  lines: { flex: 1 },
});
