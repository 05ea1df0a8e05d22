import { z } from 'zod';
import { GENDERS } from '../model/user';

/** The kind selects the access check that renewing a link must pass. */
export const imageKindSchema = z.enum(['freshPhoto', 'upload', 'gamePhoto']);
export type ImageKind = z.infer<typeof imageKindSchema>;

export const imageLinksSchema = z.object({
  url: z.string(),
  thumbnailUrl: z.string(),
  expiresAt: z.number(),
});
export type ImageLinks = z.infer<typeof imageLinksSchema>;

export const remoteImageSchema = z.object({
  id: z.string(),
  kind: imageKindSchema,
  thumbhash: z.string(),
  width: z.number(),
  height: z.number(),
  links: imageLinksSchema,
});
export type RemoteImage = z.infer<typeof remoteImageSchema>;

const cardPhotoSchema = remoteImageSchema.extend({
  capturedAt: z.number(),
  expiresAt: z.number(),
  extended: z.boolean(),
  recovered: z.boolean(),
});
export type CardPhoto = z.infer<typeof cardPhotoSchema>;

/** All that one member ever learns of another. */
export const memberCardSchema = z.object({
  id: z.string(),
  name: z.string(),
  age: z.number(),
  gender: z.enum(GENDERS),
  bio: z.string(),
  badgeIds: z.array(z.string()),
  earnedLevels: z.object({ active: z.number(), respectful: z.number(), engaged: z.number() }),
  /** Empty only for a match, or the viewer, whose photos have all expired. */
  photos: z.array(cardPhotoSchema),
  distanceKm: z.int(),
  isVisiting: z.boolean(),
  superLikedYou: z.boolean(),
});
export type MemberCard = z.infer<typeof memberCardSchema>;
