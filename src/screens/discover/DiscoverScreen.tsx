import { StyleSheet } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Wordmark } from '../../components/Wordmark';
import { spacing } from '../../config/theme';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { ExpiryNudge } from '../myProfile/ExpiryNudge';
import { PerkStatusBar } from '../paywall/PerkStatusBar';
import { Deck } from './Deck';
import { LikesCounter } from './LikesCounter';
import { SwipeQueuePill } from './SwipeQueuePill';

export function DiscoverScreen() {
  return (
    <Screen header={<DiscoverHeader />} padded={false} clearTabBar>
      <Deck />
    </Screen>
  );
}

function DiscoverHeader() {
  const navigation = useRootNavigation();
  return (
    <>
      <ScreenHeader
        right={
          <>
            <LikesCounter />
            <IconButton
              icon="sliders"
              label="Filters"
              onPress={() => navigation.navigate('Filters')}
            />
          </>
        }
      >
        <Wordmark />
      </ScreenHeader>
      <PerkStatusBar />
      <ExpiryNudge style={styles.nudge} />
      <SwipeQueuePill />
    </>
  );
}

const styles = StyleSheet.create({
  nudge: { marginHorizontal: spacing.md, marginBottom: spacing.sm },
});
