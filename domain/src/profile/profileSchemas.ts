import { uniq } from 'es-toolkit';
import { z } from 'zod';
import { isIdentityBadgeId } from '../catalog/identityBadges';
import { PROFILE_LIMITS } from '../limits/profile';
import { GENDERS } from '../model/user';
import { containsSlur } from '../safety/wordFilter';

const { minAge, maxAge, minDistanceKm, maxDistanceKm, maxNameLength, maxBioLength } =
  PROFILE_LIMITS;

/** Control characters, direction overrides and the Hangul fillers, which are blank letters. */
const INVISIBLE_CHARACTERS = /(?!\s)[\p{Cc}\u202a-\u202e\u2066-\u2069\u115f\u1160\u3164\uffa0]/gu;

export const nameSchema = z
  .string()
  .overwrite((name) =>
    name.normalize('NFC').replace(INVISIBLE_CHARACTERS, '').replace(/\s+/g, ' ').trim(),
  )
  .min(1, 'Enter your name.')
  .refine((name) => name.length <= maxNameLength, {
    error: `Keep your name to ${maxNameLength} characters or fewer.`,
    abort: true,
  })
  .regex(/\p{L}/u, 'Your name needs at least one letter.')
  .refine((name) => !containsSlur(name), 'That name has a word that Daylit does not allow.');

export const bioSchema = z
  .string()
  .trim()
  .refine((bio) => bio.length <= maxBioLength, {
    error: `Keep your bio to ${maxBioLength} characters or fewer.`,
    abort: true,
  })
  .refine((bio) => !containsSlur(bio), 'Your bio has a word that Daylit does not allow.');

export const birthDateSchema = z.iso.date('That date is not in the calendar.');

export const genderSchema = z.enum(GENDERS, 'Choose your gender.');

export const seekingSchema = z
  .array(genderSchema)
  .overwrite(uniq)
  .min(1, 'Choose who you want to see.');

const badgeIdsSchema = z
  .array(z.string().refine((id): boolean => isIdentityBadgeId(id), 'That badge does not exist.'))
  .overwrite(uniq);

export const identityBadgeIdsSchema = badgeIdsSchema
  .min(PROFILE_LIMITS.minIdentityBadges, 'Pick at least one badge.')
  .max(PROFILE_LIMITS.maxIdentityBadges, `Pick up to ${PROFILE_LIMITS.maxIdentityBadges} badges.`);

const ageRangeMessage = `Choose ages between ${minAge} and ${maxAge}.`;
const ageSchema = z.int(ageRangeMessage).min(minAge, ageRangeMessage).max(maxAge, ageRangeMessage);
const distanceMessage = `Choose a distance between ${minDistanceKm} and ${maxDistanceKm} km.`;

export const softPreferencesSchema = z
  .object({
    ageMin: ageSchema,
    ageMax: ageSchema,
    distanceKm: z.int().min(minDistanceKm, distanceMessage).max(maxDistanceKm, distanceMessage),
    badgeIds: badgeIdsSchema.max(
      PROFILE_LIMITS.maxPreferredBadges,
      `Pick up to ${PROFILE_LIMITS.maxPreferredBadges} badges.`,
    ),
  })
  .refine((prefs) => prefs.ageMin <= prefs.ageMax, 'The lowest age cannot be above the highest.');
