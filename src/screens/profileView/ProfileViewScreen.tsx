import { describeRefusal } from '@daylit/domain/contract/refusalMessages';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { IconButton } from '../../components/IconButton';
import { LoadingState } from '../../components/LoadingState';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { spacing } from '../../config/theme';
import { useMemberProfile } from '../../hooks/discover/useMemberProfile';
import { useSwipe } from '../../hooks/discover/useSwipe';
import { useSwipeListener } from '../../hooks/discover/useSwipeListener';
import type { RootScreenProps } from '../../navigation/routeParams';
import { SwipeButtons } from '../discover/SwipeButtons';
import { SafetyMenu } from '../safety/SafetyMenu';
import { ProfileDetails } from './ProfileDetails';

export function ProfileViewScreen({ navigation, route }: RootScreenProps<'ProfileView'>) {
  const { userId } = route.params;
  const profile = useMemberProfile(userId, route.params.card);
  const { card, matchId, canSwipe, isOwnProfile } = profile;
  const swipeCard = useSwipe();
  // The menu keeps its own copy of the name, so a report survives the profile becoming hidden.
  const [safetyMenu, setSafetyMenu] = useState({ name: '', isVisible: false });
  const closeScreen = () => navigation.goBack();
  useSwipeListener(userId, closeScreen);

  function renderFooter() {
    if (card && matchId) {
      const openChat = () => navigation.navigate('Chat', { matchId }, { pop: true });
      return <Button label="Send message" icon="comment" onPress={openChat} />;
    }
    if (!card || !canSwipe) return null;
    return (
      <View style={styles.swipeButtons}>
        <SwipeButtons onSwipe={(kind) => swipeCard(card, kind)} />
      </View>
    );
  }

  function renderContent() {
    if (card)
      return (
        <ProfileDetails
          card={card}
          hasAlbumAccess={profile.hasAlbumAccess}
          showsReasons={canSwipe}
        />
      );
    if (!profile.refusal || profile.isFetching) return <LoadingState />;
    const message = describeRefusal(profile.refusal);
    if (!profile.isUnavailable)
      return <ErrorState message={message} onRetry={profile.reloadData} />;
    return (
      <EmptyState
        icon="user-slash"
        title="Profile unavailable"
        text={message}
        actions={[{ label: 'Go back', onPress: closeScreen }]}
      />
    );
  }

  const menuButton = card && !isOwnProfile && (
    <IconButton
      icon="ellipsis"
      label={`Report or block ${card.name}`}
      onPress={() => setSafetyMenu({ name: card.name, isVisible: true })}
    />
  );
  return (
    <Screen
      scroll
      header={
        <ScreenHeader
          title={isOwnProfile ? 'How others see you' : card?.name}
          onBack={closeScreen}
          right={menuButton}
        />
      }
      footer={renderFooter()}
    >
      {renderContent()}
      <SafetyMenu
        visible={safetyMenu.isVisible}
        userId={userId}
        name={safetyMenu.name}
        onClose={() => setSafetyMenu({ ...safetyMenu, isVisible: false })}
        onRemoved={() => navigation.popToTop()}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  swipeButtons: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
  },
});
