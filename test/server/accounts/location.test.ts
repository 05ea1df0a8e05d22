import { DAY_MS, HOUR_MS, MINUTE_MS } from '@daylit/domain/time';
import { beforeEach, expect, test } from 'vitest';
import { TOKYO } from '../../../dev/seed/cities';
import { createTestServer, type TestServer } from '../../support/createTestServer';
import { expectRefusal } from '../../support/expectRefusal';
import { CITY_IDS } from './cityIds';

let server: TestServer;
let member;

beforeEach(async () => {
  server = createTestServer();
  member = await server.createMember();
});

const setCity = (cityId) =>
  server.call(member, 'setLocation', { location: { source: 'city', cityId } });
const setDevicePosition = ({ lat, lng }) =>
  server.call(member, 'setLocation', { location: { source: 'device', lat, lng } });
const readCityName = async () => (await server.readDocument(`users/${member.id}`)).cityName;

test('moves the member into the decks of the new position', async () => {
  const viewer = await server.createMember({ position: TOKYO });
  await setDevicePosition(TOKYO);
  expect((await server.call(viewer, 'getDeck')).cards.map(({ id }) => id)).toEqual([member.id]);
});

test('allows a correction within the first hour', async () => {
  await setCity(CITY_IDS.paris);
  server.clock.advanceTime(59 * MINUTE_MS);
  await setCity(CITY_IDS.tokyo);
  expect(await readCityName()).toBe('Tokyo');
});

test('does not extend the first hour with a correction', async () => {
  await setCity(CITY_IDS.paris);
  server.clock.advanceTime(59 * MINUTE_MS);
  await setCity(CITY_IDS.tokyo);
  server.clock.advanceTime(MINUTE_MS);
  const { retryAfterMs } = await expectRefusal(setCity(CITY_IDS.lisbon), 'cityChangeTooSoon');
  expect(retryAfterMs).toBe(7 * DAY_MS - HOUR_MS);
});

test('allows a change after 7 days', async () => {
  await setCity(CITY_IDS.paris);
  server.clock.advanceTime(7 * DAY_MS);
  await setCity(CITY_IDS.tokyo);
  expect(await readCityName()).toBe('Tokyo');
});

test('accepts the current city again during the cooldown', async () => {
  await setCity(CITY_IDS.paris);
  server.clock.advanceTime(DAY_MS);
  await expect(setCity(CITY_IDS.paris)).resolves.toEqual({});
});

test('keeps the cooldown across a device position', async () => {
  await setCity(CITY_IDS.paris);
  server.clock.advanceTime(DAY_MS);
  await setDevicePosition(TOKYO);
  await expectRefusal(setCity(CITY_IDS.lisbon), 'cityChangeTooSoon');
});
