import { PHOTO_LIMITS } from '../limits/photos';
import type { FreshPhoto } from '../model/photos';

type PhotoDates = Pick<FreshPhoto, 'capturedAt' | 'expiresAt' | 'extended' | 'recovered'>;

/** Only an extension or a recovery lets a photo outlive its lifetime, whatever `expiresAt` says. */
export function getPhotoExpiry(photo: PhotoDates): number {
  if (photo.extended || photo.recovered) return photo.expiresAt;
  return Math.min(photo.expiresAt, photo.capturedAt + PHOTO_LIMITS.lifetimeMs);
}

export function isPhotoLive(photo: PhotoDates & Pick<FreshPhoto, 'state'>, now: number): boolean {
  return photo.state === 'live' && now < getPhotoExpiry(photo);
}
