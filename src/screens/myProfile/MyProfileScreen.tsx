import { StyleSheet } from 'react-native';
import { Screen } from '../../components/Screen';
import { spacing } from '../../config/theme';
import { EarnedBadgesSection } from '../earnedBadges/EarnedBadgesSection';
import { PushPrompt } from '../notifications/PushPrompt';
import { AboutSections } from './AboutSections';
import { BalancesSection } from './BalancesSection';
import { FreshPhotosSection } from './FreshPhotosSection';
import { OwnAlbumSection } from './OwnAlbumSection';
import { OwnProfileHeader } from './OwnProfileHeader';

export function MyProfileScreen() {
  return (
    <Screen scroll clearTabBar contentStyle={styles.content}>
      <OwnProfileHeader />
      <FreshPhotosSection />
      <EarnedBadgesSection />
      <PushPrompt text="Want a reminder before a photo expires?" />
      <OwnAlbumSection />
      <AboutSections />
      <BalancesSection />
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.xxl, paddingTop: spacing.md } });
