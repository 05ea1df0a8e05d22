import type { RemoteImage } from '@daylit/domain/contract/cards';
import { Image, type ImageStyle } from 'expo-image';
import type { StyleProp } from 'react-native';

type PhotoProps = {
  /** Missing or expired links are fetched, so an own photo is `{ ...photo, kind: 'freshPhoto' }`. */
  image: Pick<RemoteImage, 'id' | 'kind' | 'thumbhash'> & Partial<Pick<RemoteImage, 'links'>>;
  size?: 'card' | 'thumbnail';
  fit?: 'cover' | 'contain';
  /** Omit for a decorative image. */
  label?: string;
  style?: StyleProp<ImageStyle>;
};

export function Photo({ image, size = 'card', fit = 'cover', label = '', style }: PhotoProps) {
  const uri = size === 'card' ? image.links?.url : image.links?.thumbnailUrl;
  return (
    <Image
      source={uri}
      placeholder={{ thumbhash: image.thumbhash }}
      contentFit={fit}
      accessibilityLabel={label}
      draggable={false}
      style={style}
    />
  );
}
