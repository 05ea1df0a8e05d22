import { StyleSheet } from 'react-native';
import { Screen } from '../../components/Screen';
import { spacing } from '../../config/theme';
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
      <OwnAlbumSection />
      <AboutSections />
      <BalancesSection />
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.xxl, paddingTop: spacing.md } });
