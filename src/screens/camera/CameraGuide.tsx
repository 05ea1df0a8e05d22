import { PHOTO_LIMITS } from '@daylit/domain/limits/photos';
import { formatPhotoDuration } from '@daylit/domain/photos/photoText';
import { Image, type ImageProps } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { WELCOME_PORTRAITS } from '../../assets/images';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SectionHeader } from '../../components/SectionHeader';
import { colors, radii, spacing } from '../../config/theme';

type Example = Pick<ImageProps, 'source' | 'blurRadius' | 'style'> & { label: string };

const GOOD_EXAMPLES: Example[] = [
  { label: 'Face the light', source: WELCOME_PORTRAITS.left },
  { label: 'Just you', source: WELCOME_PORTRAITS.center },
  { label: 'Whole face', source: WELCOME_PORTRAITS.right },
];
const POOR_EXAMPLES: Example[] = [
  {
    label: 'Too far away',
    source: WELCOME_PORTRAITS.right,
    style: { transform: [{ scale: 0.3 }] },
  },
  { label: 'Blurry', source: WELCOME_PORTRAITS.center, blurRadius: 4 },
  {
    label: 'Cut off',
    source: WELCOME_PORTRAITS.left,
    style: { transform: [{ scale: 1.7 }], transformOrigin: 'left' },
  },
];

type CameraGuideProps = { onContinue: () => void; onClose: () => void };

export function CameraGuide({ onContinue, onClose }: CameraGuideProps) {
  return (
    <Screen
      scroll
      scrollProps={{ tabIndex: 0 }}
      header={<ScreenHeader title="A good fresh photo" onClose={onClose} />}
      footer={<Button label="Open the camera" icon="camera" onPress={onContinue} />}
      contentStyle={styles.content}
    >
      <ExampleRow title="Do" examples={GOOD_EXAMPLES} isGood />
      <ExampleRow title="Avoid" examples={POOR_EXAMPLES} isGood={false} />
      <Banner
        icon="clock"
        title="No gallery, no filters"
        text={`Daylit dates your photo as you take it, and shows it for ${formatPhotoDuration(PHOTO_LIMITS.lifetimeMs)}.`}
      />
    </Screen>
  );
}

type ExampleRowProps = { title: string; examples: Example[]; isGood: boolean };

function ExampleRow({ title, examples, isGood }: ExampleRowProps) {
  return (
    <View style={styles.section}>
      <SectionHeader title={title} />
      <View style={styles.row}>
        {examples.map(({ label, style, ...imageProps }) => (
          <View key={label} style={styles.example}>
            <View style={styles.frame}>
              <Image
                {...imageProps}
                accessibilityLabel=""
                style={[StyleSheet.absoluteFill, style]}
              />
              <View style={[styles.mark, isGood ? styles.goodMark : styles.poorMark]}>
                <Icon name={isGood ? 'check' : 'xmark'} size={13} tone="onLight" />
              </View>
            </View>
            <AppText variant="small" tone="secondary" align="center">
              {label}
            </AppText>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.xl },
  section: { gap: spacing.sm },
  row: { flexDirection: 'row', gap: spacing.md },
  example: { flex: 1, gap: spacing.sm },
  frame: {
    aspectRatio: 3 / 4,
    overflow: 'hidden',
    borderRadius: radii.photo,
    backgroundColor: colors.imagePlaceholder,
  },
  mark: {
    position: 'absolute',
    right: spacing.sm,
    bottom: spacing.sm,
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  goodMark: { backgroundColor: colors.success },
  poorMark: { backgroundColor: colors.danger },
});
