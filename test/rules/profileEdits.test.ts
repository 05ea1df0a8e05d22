import { IDENTITY_BADGES } from '@daylit/domain/catalog/identityBadges';
import { PROFILE_LIMITS } from '@daylit/domain/limits/profile';
import { GENDERS } from '@daylit/domain/model/user';
import { NOTIFICATION_KINDS } from '@daylit/domain/push';
import { chunk, difference } from 'es-toolkit';
import { deleteField, setLogLevel, updateDoc } from 'firebase/firestore';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { createRulesEnvironment } from '../support/createRulesEnvironment';
import { closeTestServers, createTestServer } from '../support/createTestServer';
import { isAllowed } from './isAllowed';

const OWNER_FIELDS = [
  'name',
  'bio',
  'gender',
  'seeking',
  'identityBadgeIds',
  'prefs',
  'notifications',
];
const BADGE_IDS = IDENTITY_BADGES.map((badge) => badge.id);

let server, environment, user, userRef;

beforeAll(async () => {
  setLogLevel('silent');
  server = createTestServer();
  const { id } = await server.createMember();
  user = await server.readDocument(`users/${id}`);
  environment = await createRulesEnvironment(server.projectId);
  userRef = environment.authenticatedContext(id).firestore().doc(`users/${id}`);
});

beforeEach(async () => {
  await server.collections.users.doc(user.id).set(user);
});

afterAll(() => environment.cleanup().then(closeTestServers));

const canUpdate = (field, value) => isAllowed(updateDoc(userRef, { [field]: value }));
const createText = (length) => 'a'.repeat(length);
const createBadgeIds = (count) => BADGE_IDS.slice(0, count);

test('the owner can neither change nor delete any server-only field', async () => {
  const serverFields = [...difference(Object.keys(user), OWNER_FIELDS), 'prefs.hard'];
  expect(serverFields).toEqual(expect.arrayContaining(['status', 'incognito', 'travelLocation']));
  for (const field of serverFields) {
    expect(await canUpdate(field, true), field).toBe(false);
    expect(await canUpdate(field, deleteField()), field).toBe(false);
  }
});

test.each(OWNER_FIELDS)('the owner cannot delete %s', async (field) => {
  expect(await canUpdate(field, deleteField())).toBe(false);
});

test.each([
  ['name', PROFILE_LIMITS.maxNameLength, 1, createText],
  ['bio', PROFILE_LIMITS.maxBioLength, 1, createText],
  ['identityBadgeIds', PROFILE_LIMITS.minIdentityBadges, -1, createBadgeIds],
  ['identityBadgeIds', PROFILE_LIMITS.maxIdentityBadges, 1, createBadgeIds],
  ['prefs.badgeIds', PROFILE_LIMITS.maxPreferredBadges, 1, createBadgeIds],
  ['prefs.ageMin', PROFILE_LIMITS.minAge, -1, Number],
  ['prefs.ageMax', PROFILE_LIMITS.maxAge, 1, Number],
  ['prefs.distanceKm', PROFILE_LIMITS.minDistanceKm, -1, Number],
  ['prefs.distanceKm', PROFILE_LIMITS.maxDistanceKm, 1, Number],
])('the rules bound %s at %i, as the domain does', async (field, limit, step, createValue) => {
  expect(await canUpdate(field, createValue(limit))).toBe(true);
  expect(await canUpdate(field, createValue(limit + step))).toBe(false);
});

test.each([
  ['name', '山'.repeat(PROFILE_LIMITS.maxNameLength)],
  ['bio', '🌻'.repeat(PROFILE_LIMITS.maxBioLength / 2)],
  ['seeking', [...GENDERS]],
  ...GENDERS.map((gender) => ['gender', gender]),
  ...NOTIFICATION_KINDS.map((kind) => [`notifications.${kind}`, false]),
  ...chunk(BADGE_IDS, PROFILE_LIMITS.maxPreferredBadges).map((ids) => ['prefs.badgeIds', ids]),
])('%s accepts valid value %#', async (field, value) => {
  expect(await canUpdate(field, value)).toBe(true);
});

test.each([
  ['role', 'moderator'],
  ['name', '   '],
  ['name', 7],
  ['gender', 'unknown'],
  ['seeking', []],
  ['seeking', ['man', 'man']],
  ['identityBadgeIds', ['bookworm', 'bookworm']],
  ['identityBadgeIds', [{ nested: 'map' }]],
  ['identityBadgeIds', [true]],
  ['identityBadgeIds', ['many,ids,in,one']],
  ['identityBadgeIds', [createText(33)]],
  ['prefs.distanceKm', 2.5],
  ['prefs.extra', 1],
  ['prefs', { ageMin: 40, ageMax: 30, distanceKm: 50, badgeIds: [], hard: false }],
  ['notifications.extra', true],
  ['notifications.match', 'yes'],
])('%s rejects %j', async (field, value) => {
  expect(await canUpdate(field, value)).toBe(false);
});
