import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { StyleSheet, View } from 'react-native';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SegmentedTabs } from '../../components/SegmentedTabs';
import { spacing } from '../../config/theme';
import { useLikedYouCount } from '../../hooks/plus/useLikedYouCount';
import { useHasUnreadMatches } from '../../hooks/useHasUnreadMatches';
import type { TabRouteParams } from '../../navigation/routeParams';
import { LikedYouSection } from '../likedYou/LikedYouSection';
import { ChatsSection } from './ChatsSection';

type MatchesScreenProps = BottomTabScreenProps<TabRouteParams, 'Matches'>;

export function MatchesScreen({ route, navigation }: MatchesScreenProps) {
  const section = route.params?.section ?? 'chats';
  const { label: likeCountLabel } = useLikedYouCount();
  const hasUnreadMatches = useHasUnreadMatches();

  return (
    <Screen header={<ScreenHeader title="Matches" large />} padded={false} bleedBottom>
      <View style={styles.tabs}>
        <SegmentedTabs
          options={[
            { value: 'chats', label: 'Chats', dot: hasUnreadMatches && section !== 'chats' },
            {
              value: 'likedYou',
              label: likeCountLabel ? `Liked you · ${likeCountLabel}` : 'Liked you',
            },
          ]}
          value={section}
          onChange={(nextSection) => navigation.setParams({ section: nextSection })}
        />
      </View>
      {section === 'chats' ? (
        <ChatsSection onOpenDiscover={() => navigation.navigate('Discover')} />
      ) : (
        <LikedYouSection />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  tabs: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.md },
});
