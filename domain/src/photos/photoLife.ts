import type { RefusalCode } from '../contract/refusalMessages';
import { PHOTO_LIMITS } from '../limits/photos';
import type { FreshPhoto } from '../model/photos';

export type PhotoDates = Pick<FreshPhoto, 'capturedAt' | 'expiresAt' | 'extended' | 'recovered'>;
type PhotoStatus = PhotoDates & Pick<FreshPhoto, 'state'>;

/** Only an extension or a recovery lets a photo outlive its lifetime, whatever `expiresAt` says. */
export function getPhotoExpiry(photo: PhotoDates): number {
  if (photo.extended || photo.recovered) return photo.expiresAt;
  return Math.min(photo.expiresAt, photo.capturedAt + PHOTO_LIMITS.lifetimeMs);
}

export function isPhotoLive(photo: PhotoStatus, now: number): boolean {
  return photo.state === 'live' && now < getPhotoExpiry(photo);
}

export function isExpiringSoon(photo: PhotoDates, now: number): boolean {
  return getPhotoExpiry(photo) - now <= PHOTO_LIMITS.firstReminderLeadMs;
}

/** The share of the time from capture to expiry that remains, from 0 to 1. */
export function getRemainingFraction(photo: PhotoDates, now: number): number {
  const expiry = getPhotoExpiry(photo);
  return now >= expiry ? 0 : Math.min(1, (expiry - now) / (expiry - photo.capturedAt));
}

/** The last millisecond at which the photo can be recovered. */
export function getRecoveryDeadline(photo: PhotoDates): number {
  return getPhotoExpiry(photo) + PHOTO_LIMITS.recoveryWindowMs;
}

export function findExtensionRefusal(photo: PhotoStatus, now: number): RefusalCode | null {
  if (photo.state === 'removed') return 'photoNotFound';
  if (!isPhotoLive(photo, now)) return 'photoNotLive';
  return photo.extended ? 'photoAlreadyExtended' : null;
}

export function findRecoveryRefusal(photo: PhotoStatus, now: number): RefusalCode | null {
  if (photo.state === 'removed') return 'photoNotFound';
  if (isPhotoLive(photo, now)) return 'photoNotExpired';
  if (photo.recovered) return 'photoAlreadyRecovered';
  return now > getRecoveryDeadline(photo) ? 'recoveryWindowClosed' : null;
}

function getLiveFields(expiresAt: number) {
  const remindAt = expiresAt - PHOTO_LIMITS.firstReminderLeadMs;
  return { state: 'live' as const, expiresAt, remindAt };
}

export function getCaptureFields(capturedAt: number) {
  const liveFields = getLiveFields(capturedAt + PHOTO_LIMITS.lifetimeMs);
  return { ...liveFields, capturedAt, extended: false, recovered: false };
}

export function getExtensionFields(photo: PhotoDates) {
  return { ...getLiveFields(getPhotoExpiry(photo) + PHOTO_LIMITS.extensionMs), extended: true };
}

export function getRecoveryFields(now: number) {
  return { ...getLiveFields(now + PHOTO_LIMITS.recoveredLifetimeMs), recovered: true };
}
