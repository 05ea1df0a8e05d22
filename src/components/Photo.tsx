import { Image, type ImageStyle } from 'expo-image';
import type { StyleProp } from 'react-native';
import { motion } from '../config/theme';
import { useImageSource } from '../hooks/photos/useImageSource';
import type { DisplayedImage, ImageSize } from '../services/imageSources';

type PhotoProps = {
  image: DisplayedImage;
  size?: ImageSize;
  fit?: 'cover' | 'contain';
  /** Omit for a decorative image. */
  label?: string;
  style?: StyleProp<ImageStyle>;
};

export function Photo(props: PhotoProps) {
  return <PhotoInstance key={[props.image.id, props.size].join()} {...props} />;
}

function PhotoInstance({ image, size = 'card', fit = 'cover', label = '', style }: PhotoProps) {
  const sourceProps = useImageSource(image, size);
  return (
    <Image
      {...sourceProps}
      placeholder={{ thumbhash: image.thumbhash }}
      placeholderContentFit={fit}
      contentFit={fit}
      transition={motion.fadeMs}
      accessible={label !== ''}
      accessibilityLabel={label}
      draggable={false}
      style={style}
    />
  );
}
