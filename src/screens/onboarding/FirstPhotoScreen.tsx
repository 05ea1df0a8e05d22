import { PHOTO_LIMITS } from '@daylit/domain/limits/photos';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { FreshnessRing } from '../../components/FreshnessRing';
import { Glow } from '../../components/Glow';
import { formatDays } from '../../config/documents/documentContent';
import { colors, radii, spacing } from '../../config/theme';
import { useOwnUser } from '../../hooks/useAccount';
import type { RootScreenProps } from '../../navigation/routeParams';
import { OnboardingPage } from './OnboardingPage';

/** Saving the photo ends onboarding, and the navigator then opens the tabs. */
export function FirstPhotoScreen({ navigation }: RootScreenProps<'FirstPhoto'>) {
  const { name } = useOwnUser();
  return (
    <OnboardingPage
      step="photo"
      title="Last step: you, today"
      subtitle={`Take one fresh photo, with no filters. It stays up for ${formatDays(PHOTO_LIMITS.lifetimeMs)}, and nobody sees you until it’s saved.`}
      footer={
        <Button
          label="Take a fresh photo"
          icon="camera"
          onPress={() => navigation.navigate('Camera')}
        />
      }
    >
      <View style={styles.card}>
        <View style={styles.mark}>
          <Glow color={colors.sun} intensity={0.3} />
          <FreshnessRing size={88} />
        </View>
        <AppText variant="header" numberOfLines={1}>
          {name}
        </AppText>
        <AppText variant="small" tone="secondary">
          Your photo goes here
        </AppText>
      </View>
    </OnboardingPage>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    maxHeight: 400,
    width: '80%',
    alignSelf: 'center',
    padding: spacing.lg,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.controlBorder,
    borderRadius: radii.deckCard,
    backgroundColor: colors.card,
  },
  mark: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.lg },
});
