import type { ComponentProps } from 'react';
import { IconDisc } from './IconDisc';
import { Photo } from './Photo';

type AvatarProps = {
  /** A silhouette stands in for a member who has no live photo. */
  image: ComponentProps<typeof Photo>['image'] | null | undefined;
  size: number;
};

export function Avatar({ image, size }: AvatarProps) {
  if (!image) return <IconDisc icon="user" size={size} tone="muted" />;
  return (
    <Photo
      image={image}
      size="thumbnail"
      style={{ width: size, height: size, borderRadius: size / 2 }}
    />
  );
}
