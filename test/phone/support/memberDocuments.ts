import { PHOTO_LIMITS } from '@daylit/domain/limits/photos';
import type { User } from '@daylit/domain/model/user';

export const USER_ID = 'sam';

/** The documents, by path, of an onboarded member with one live photo. */
export function createMemberDocuments(userChanges: Partial<User> = {}) {
  const now = Date.now();
  return {
    [`users/${USER_ID}`]: {
      id: USER_ID,
      name: 'Sam',
      bio: 'Cooks on Sundays.',
      birthDate: '1995-04-12',
      gender: 'man',
      seeking: ['woman'],
      identityBadgeIds: ['outdoorsy'],
      prefs: { ageMin: 25, ageMax: 40, distanceKm: 50, badgeIds: [], hard: false },
      notifications: {
        match: true,
        message: true,
        game: true,
        superLike: true,
        photoReminder: true,
      },
      location: { lat: 38.72, lng: -9.14, geohash: 'eycs21' },
      locationSource: 'device',
      cityName: 'Lisbon',
      manualCitySetAt: null,
      travelLocation: null,
      travelCityName: null,
      incognito: false,
      status: 'active',
      timeZone: 'Europe/Lisbon',
      activeDates: [],
      standardsAcceptedAt: now,
      onboardedAt: now,
      lastActiveAt: now,
      createdAt: now,
      ...userChanges,
    },
    [`balances/${USER_ID}`]: {
      userId: USER_ID,
      superLikes: 0,
      boosts: 2,
      extensions: 0,
      recovers: 0,
      games: 0,
      likesToday: 0,
      superLikesToday: 0,
      likesResetAt: now,
    },
    'freshPhotos/photo': {
      id: 'photo',
      userId: USER_ID,
      storagePath: 'photo',
      thumbhash: '1QcSHQRnh493V4dIh4eXh1h4kJUI',
      width: 1080,
      height: 1440,
      state: 'live',
      order: 0,
      capturedAt: now,
      expiresAt: now + PHOTO_LIMITS.lifetimeMs,
      extended: false,
      recovered: false,
    },
  };
}
