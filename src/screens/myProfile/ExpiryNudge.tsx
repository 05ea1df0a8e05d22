import { getPhotoExpiry, isExpiringSoon } from '@daylit/domain/photos/photoLife';
import { formatPhotoDuration } from '@daylit/domain/photos/photoText';
import { maxBy } from 'es-toolkit';
import type { StyleProp, ViewStyle } from 'react-native';
import { Banner } from '../../components/Banner';
import { useOwnPhotos } from '../../hooks/photos/useOwnImages';
import { useRootNavigation } from '../../hooks/useRootNavigation';

type ExpiryNudgeProps = { style?: StyleProp<ViewStyle> };

/** Renders nothing until the member's last live photo is about to expire. */
export function ExpiryNudge({ style }: ExpiryNudgeProps) {
  const navigation = useRootNavigation();
  const { livePhotos, now } = useOwnPhotos();
  const lastPhoto = maxBy(livePhotos, getPhotoExpiry);
  if (!lastPhoto || !isExpiringSoon(lastPhoto, now)) return null;
  return (
    <Banner
      tone="accent"
      icon="hourglass-half"
      text={`Your last photo expires in ${formatPhotoDuration(getPhotoExpiry(lastPhoto) - now)}.`}
      action={{ label: 'New photo', onPress: () => navigation.navigate('Camera') }}
      style={style}
    />
  );
}
