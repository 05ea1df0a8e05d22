import { z } from 'zod';
import { formatDuration } from '../formatDuration';
import { PROFILE_LIMITS } from '../limits/profile';
import {
  bioSchema,
  birthDateSchema,
  genderSchema,
  identityBadgeIdsSchema,
  nameSchema,
  seekingSchema,
  softPreferencesSchema,
} from '../profile/profileSchemas';
import { emptySchema } from './common';
import { limitPerHour, limitPerMinute, type OperationTable, type RefusalTable } from './operation';

/** A GeoNames id. */
export const cityIdSchema = z.int().positive();

const citySchema = z.object({
  id: cityIdSchema,
  name: z.string(),
  /** Empty where the country has no regions. */
  region: z.string(),
  country: z.string(),
});
export type City = z.infer<typeof citySchema>;

const locationChoiceSchema = z.discriminatedUnion(
  'source',
  [
    z.object({
      source: z.literal('device'),
      lat: z.number().min(-90).max(90),
      lng: z.number().min(-180).max(180),
    }),
    z.object({ source: z.literal('city'), cityId: cityIdSchema }),
  ],
  'Share your location or choose a city.',
);
export type LocationChoice = z.infer<typeof locationChoiceSchema>;

const timeZoneSchema = z.string().max(64);

export const accountOperations = {
  createProfile: {
    router: 'api',
    access: 'account',
    rateLimit: limitPerHour(30),
    input: z.object({
      name: nameSchema,
      bio: bioSchema.default(''),
      birthDate: birthDateSchema,
      gender: genderSchema,
      seeking: seekingSchema,
      identityBadgeIds: identityBadgeIdsSchema,
      prefs: softPreferencesSchema,
      location: locationChoiceSchema,
      timeZone: timeZoneSchema,
      acceptsStandards: z.literal(true, 'Accept the community standards to continue.'),
    }),
    output: emptySchema,
  },
  openSession: {
    router: 'api',
    access: 'active',
    rateLimit: limitPerHour(600),
    input: z.object({ timeZone: timeZoneSchema }),
    output: emptySchema,
  },
  setLocation: {
    router: 'api',
    access: 'active',
    rateLimit: limitPerHour(60),
    input: z.object({ location: locationChoiceSchema }),
    output: emptySchema,
  },
  searchCities: {
    router: 'api',
    access: 'account',
    rateLimit: limitPerMinute(120),
    input: z.object({
      query: z.string().max(PROFILE_LIMITS.maxCityQueryLength, 'That is too long for a city name.'),
    }),
    output: z.object({ cities: z.array(citySchema) }),
  },
} satisfies OperationTable;

export const accountRefusals = {
  underage: `You must be ${PROFILE_LIMITS.minAge} or older to use Daylit.`,
  birthDateInFuture: 'That date is in the future. Check the year.',
  birthDateTooEarly: 'That is too long ago. Check the year.',
  deletionPending: 'We’re still deleting your old account. Sign in again a little later.',
  cityNotFound: 'We can’t find that city. Search for it again.',
  cityChangeTooSoon: ({ retryAfterMs = 0 }) =>
    `You can change your city again in ${formatDuration(retryAfterMs)}.`,
} satisfies RefusalTable;
