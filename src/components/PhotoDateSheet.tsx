import { PHOTO_LIMITS } from '@daylit/domain/limits/photos';
import {
  getPhotoExpiry,
  getRemainingFraction,
  type PhotoDates,
} from '@daylit/domain/photos/photoLife';
import { formatPhotoDate, formatPhotoDuration } from '@daylit/domain/photos/photoText';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../config/theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { FreshnessRing } from './FreshnessRing';
import { Glow } from './Glow';
import { ListRow } from './ListRow';
import { Panel } from './Panel';
import { Sheet } from './Sheet';

const LIFETIME_TEXT = formatPhotoDuration(PHOTO_LIMITS.lifetimeMs);

function describeLifetime({ extended, recovered }: PhotoDates): string {
  if (extended && recovered) return 'Extended and recovered';
  if (extended) return `Extended past ${LIFETIME_TEXT}`;
  return recovered ? 'Recovered after it expired' : 'Not extended';
}

type PhotoDateSheetProps = {
  photo: PhotoDates;
  now: number;
  visible: boolean;
  onClose: () => void;
};

export function PhotoDateSheet({ photo, now, visible, onClose }: PhotoDateSheetProps) {
  return (
    <Sheet
      visible={visible}
      onClose={onClose}
      title="About this photo"
      footer={<Button label="Got it" variant="secondary" size="medium" onPress={onClose} />}
    >
      <View style={styles.ring}>
        <Glow color={colors.sun} spread={spacing.xl} />
        <FreshnessRing fraction={getRemainingFraction(photo, now)} size={64} />
      </View>
      <AppText variant="dialog" align="center">
        Taken on {formatPhotoDate(photo.capturedAt)}
      </AppText>
      <Panel divided>
        <ListRow
          icon="camera"
          title="From Daylit’s camera"
          subtitle="It has no gallery, filters or editing."
        />
        <ListRow
          icon="clock"
          title="Dated by Daylit"
          subtitle="The date comes from our clock, not the phone’s."
        />
        <ListRow
          icon="hourglass-half"
          iconTone={photo.extended || photo.recovered ? 'gold' : undefined}
          title={describeLifetime(photo)}
          subtitle={`It leaves the profile on ${formatPhotoDate(getPhotoExpiry(photo))}.`}
        />
      </Panel>
      <AppText variant="small" tone="secondary" align="center">
        We vouch for the date, not for who or what was in front of the camera. If a photo looks
        wrong, report it.
      </AppText>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  ring: { alignSelf: 'center', marginTop: spacing.lg, marginBottom: spacing.xs },
});
