import { PROFILE_LIMITS } from '@daylit/domain/limits/profile';
import { GENDERS, type Gender, type SoftPreferences } from '@daylit/domain/model/user';
import { DAY_MS, getUtcDate } from '@daylit/domain/time';
import type { ServerContext } from '@daylit/functions/core/context';
import { sub } from 'date-fns/sub';
import { randomBytes } from 'node:crypto';
import sharp from 'sharp';
import { LISBON } from './cities';
import { backdateContext, callAsMember, captureFreshPhoto, saveUpload } from './memberOperations';

type ImageFactory = (index: number) => Promise<Buffer>;

export interface MemberOptions {
  id?: string;
  email?: string;
  name?: string;
  age?: number;
  gender?: Gender;
  seeking?: Gender[];
  bio?: string;
  identityBadgeIds?: string[];
  prefs?: Partial<SoftPreferences>;
  position?: { lat: number; lng: number };
  timeZone?: string;
  /** One fresh photo per entry. An empty array leaves onboarding unfinished. */
  photoAgesInDays?: number[];
  /** Defaults to the age of the oldest photo. */
  accountAgeInDays?: number;
  uploadCount?: number;
  createPhotoImage?: ImageFactory;
  createUploadImage?: ImageFactory;
}

export interface CreatedMember {
  id: string;
  email: string;
  name: string;
  /** In the order of `photoAgesInDays`. */
  photoIds: string[];
  uploadIds: string[];
}

/** A 24x32 JPEG of random pixels, because the server refuses duplicate bytes. */
export function createTinyImage(): Promise<Buffer> {
  const raw = { width: 24, height: 32, channels: 3 } as const;
  return sharp(randomBytes(raw.width * raw.height * raw.channels), { raw })
    .jpeg()
    .toBuffer();
}

/** Creates an Auth user, then a profile, photos and uploads through the server's operations. */
export async function createMember(
  context: ServerContext,
  options: MemberOptions = {},
): Promise<CreatedMember> {
  const {
    id = randomBytes(14).toString('hex'),
    email = `${id.toLowerCase()}@example.test`,
    name = 'Robin',
    age = 30,
    position = LISBON,
    photoAgesInDays = [0],
    accountAgeInDays = Math.max(0, ...photoAgesInDays),
    uploadCount = 0,
    createPhotoImage = createTinyImage,
    createUploadImage = createTinyImage,
  } = options;

  await context.auth.createUser({ uid: id, email, emailVerified: true });
  const birthTime = sub(context.ports.clock.getTime(), { years: age, months: 1 }).getTime();
  await callAsMember(backdateContext(context, accountAgeInDays * DAY_MS), id, 'createProfile', {
    name,
    bio: options.bio,
    birthDate: getUtcDate(birthTime),
    gender: options.gender ?? 'woman',
    seeking: options.seeking ?? [...GENDERS],
    identityBadgeIds: options.identityBadgeIds ?? ['outdoorsy'],
    prefs: {
      ageMin: PROFILE_LIMITS.minAge,
      ageMax: PROFILE_LIMITS.maxAge,
      distanceKm: 50,
      badgeIds: [],
      ...options.prefs,
    },
    location: { source: 'device', lat: position.lat, lng: position.lng },
    timeZone: options.timeZone ?? LISBON.timeZone,
    acceptsStandards: true,
  });

  const photoIds: string[] = [];
  for (const [index, ageInDays] of photoAgesInDays.entries()) {
    const captureContext = backdateContext(context, ageInDays * DAY_MS);
    photoIds.push(await captureFreshPhoto(captureContext, id, await createPhotoImage(index)));
  }

  const uploadIds: string[] = [];
  for (let index = 0; index < uploadCount; index += 1) {
    uploadIds.push(await saveUpload(context, id, await createUploadImage(index)));
  }
  return { id, email, name, photoIds, uploadIds };
}
