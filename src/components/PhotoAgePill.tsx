import { getRemainingFraction, type PhotoDates } from '@daylit/domain/photos/photoLife';
import { formatPhotoAge } from '@daylit/domain/photos/photoText';
import { useState } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { useServerTime } from '../hooks/useServerTime';
import { FreshnessRing } from './FreshnessRing';
import { PhotoDateSheet } from './PhotoDateSheet';
import { PhotoPill } from './PhotoPill';

type PhotoAgePillProps = { photo: PhotoDates; style?: StyleProp<ViewStyle> };

export function PhotoAgePill({ photo, style }: PhotoAgePillProps) {
  const now = useServerTime();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const ageText = formatPhotoAge(photo.capturedAt, now);
  return (
    <>
      <PhotoPill
        label={ageText}
        accessibilityLabel={`${ageText}. About this photo`}
        left={<FreshnessRing fraction={getRemainingFraction(photo, now)} />}
        onPress={() => setIsSheetOpen(true)}
        style={style}
      />
      <PhotoDateSheet
        photo={photo}
        now={now}
        visible={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
