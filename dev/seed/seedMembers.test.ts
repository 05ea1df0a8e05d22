import { GENDERS } from '@daylit/domain/model/user';
import {
  bioSchema,
  identityBadgeIdsSchema,
  nameSchema,
} from '@daylit/domain/profile/profileSchemas';
import { describe, expect, it } from 'vitest';
import { z } from 'zod';
import { LISBON } from './cities';
import { returnsLikes } from './memberTraits';
import { areCompatible, SEED_MEMBERS } from './seedMembers';

const ORIENTATIONS = GENDERS.flatMap((gender) =>
  GENDERS.map((soughtGender) => ({ gender, seeking: [soughtGender] })),
);

describe('SEED_MEMBERS', () => {
  it.each(['id', 'bio', 'reply'] as const)('has a unique %s for each member', (field) => {
    expect(new Set(SEED_MEMBERS.map((member) => member[field])).size).toBe(SEED_MEMBERS.length);
  });

  it('passes profile validation', () => {
    const profileSchema = z.object({
      name: nameSchema,
      bio: bioSchema,
      identityBadgeIds: identityBadgeIdsSchema,
    });
    expect(SEED_MEMBERS.filter((member) => !profileSchema.safeParse(member).success)).toEqual([]);
  });

  it.each(ORIENTATIONS)(
    'offers at least five matches in Lisbon to $gender seeking $seeking',
    (newcomer) => {
      const possibleMatches = SEED_MEMBERS.filter(
        (member) =>
          member.city === LISBON && areCompatible(member, newcomer) && returnsLikes(member),
      );
      expect(possibleMatches.length).toBeGreaterThanOrEqual(5);
    },
  );
});
