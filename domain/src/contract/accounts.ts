import { z } from 'zod';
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
import { limitPerHour, type OperationTable, type RefusalTable } from './operation';

const deviceLocationSchema = z.object({
  source: z.literal('device'),
  lat: z.number().min(-90).max(90),
  lng: z.number().min(-180).max(180),
});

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
      location: deviceLocationSchema,
      timeZone: z.string().max(64),
      acceptsStandards: z.literal(true, 'Accept the community standards to continue.'),
    }),
    output: emptySchema,
  },
} satisfies OperationTable;

export const accountRefusals = {
  underage: `You must be ${PROFILE_LIMITS.minAge} or older to use Daylit.`,
} satisfies RefusalTable;
