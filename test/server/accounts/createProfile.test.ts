import { decodePosition } from '@daylit/domain/geo/position';
import { beforeEach, expect, test } from 'vitest';
import { createTestServer, type TestServer } from '../../support/createTestServer';
import { expectRefusal } from '../../support/expectRefusal';
import { CITY_IDS } from './cityIds';

const PROFILE = {
  name: 'Maya',
  birthDate: '1999-07-04',
  gender: 'woman',
  seeking: ['woman'],
  identityBadgeIds: ['outdoorsy'],
  prefs: { ageMin: 25, ageMax: 35, distanceKm: 50, badgeIds: [] },
  location: { source: 'device', lat: 38.722345, lng: -9.139312 },
  timeZone: 'Europe/Lisbon',
  acceptsStandards: true,
};

let server: TestServer;
let account;

beforeEach(async () => {
  server = createTestServer();
  server.clock.setTime(Date.parse('2027-01-08T20:00:00Z'));
  account = await server.createAccount();
});

const createProfile = (changes = {}) =>
  server.call(account, 'createProfile', { ...PROFILE, ...changes });
const readUser = () => server.readDocument(`users/${account.id}`);

test('stores the center of the cell instead of the device position', async () => {
  await createProfile();
  expect((await readUser()).location).toEqual(decodePosition('eycs21'));
});

test('starts the cooldown for a manual city', async () => {
  await createProfile({ location: { source: 'city', cityId: CITY_IDS.paris } });
  expect(await readUser()).toMatchObject({
    cityName: 'Paris',
    locationSource: 'city',
    manualCitySetAt: server.clock.getTime(),
  });
});

test('hides a member who has no photo yet', async () => {
  await createProfile();
  await expectRefusal(
    server.call(await server.createMember(), 'getProfile', { userId: account.id }),
    'memberUnavailable',
  );
});

test('keeps the first birth date', async () => {
  await createProfile();
  await createProfile({ birthDate: '1980-01-01' });
  expect((await readUser()).birthDate).toBe('1999-07-04');
});

test('judges the 18th birthday in the member’s time zone', async () => {
  await createProfile({ birthDate: '2009-01-09', timeZone: 'Asia/Tokyo' });
  expect((await readUser()).birthDate).toBe('2009-01-09');
});

test.each([
  [{ birthDate: '2009-01-09' }, 'underage'],
  [{ birthDate: '2030-01-01' }, 'birthDateInFuture'],
  [{ birthDate: '1099-07-04' }, 'birthDateTooEarly'],
  [{ birthDate: '1999-02-31' }, 'invalidInput'],
  [{ name: ' ' }, 'invalidInput'],
  [{ identityBadgeIds: [] }, 'invalidInput'],
  [{ acceptsStandards: false }, 'invalidInput'],
  [{ location: { source: 'city', cityId: 1 } }, 'cityNotFound'],
])('refuses %j with %s and stores nothing', async (changes, expectedCode) => {
  await expectRefusal(createProfile(changes), expectedCode);
  expect(await readUser()).toBeUndefined();
});

test('refuses a token that outlived its account', async () => {
  await server.auth.deleteUser(account.id);
  await expectRefusal(createProfile(), 'signInRequired');
});

test('refuses an anonymous account', async () => {
  const { uid } = await server.auth.createUser({});
  await expectRefusal(server.call(uid, 'createProfile', PROFILE), 'signInRequired');
});

test('refuses an account whose e-mail address is unverified', async () => {
  await server.auth.updateUser(account.id, { emailVerified: false });
  await expectRefusal(createProfile(), 'emailCodeRequired');
});

test('accepts an account that has only a phone number', async () => {
  const { uid } = await server.auth.createUser({ phoneNumber: '+351912345678' });
  await server.call(uid, 'createProfile', PROFILE);
  expect(await server.readDocument(`users/${uid}`)).toMatchObject({ name: 'Maya' });
});
