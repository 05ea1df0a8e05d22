import { beforeAll, expect, test } from 'vitest';
import { loadCityIndex } from './cityIndex';
import { searchCities } from './searchCities';

const INDEX_TIMEOUT_MS = 60_000;

beforeAll(async () => {
  await loadCityIndex();
}, INDEX_TIMEOUT_MS);

test.each([
  ['lisb', 'Lisbon, Lisbon, Portugal'],
  ['lisboa', 'Lisbon, Lisbon, Portugal'],
  ['  SAO   paulo ', 'São Paulo, São Paulo, Brazil'],
  ['paris', 'Paris, Île-de-France, France'],
  ['paris, texas', 'Paris, Texas, United States'],
  ['Paris TX', 'Paris, Texas, United States'],
  ['london uk', 'London, England, United Kingdom'],
  ['london, ont', 'London, Ontario, Canada'],
  ['new york', 'New York City, New York, United States'],
  ['washington dc', 'Washington, D.C., District of Columbia, United States'],
  ['saint louis, usa', 'St. Louis, Missouri, United States'],
  ['münchen', 'Munich, Bavaria, Germany'],
  ['東京', 'Tokyo, Tokyo, Japan'],
])('ranks first for %j: %s', async (query, expected) => {
  const [{ name, region, country }] = await searchCities(query);
  expect(`${name}, ${region}, ${country}`).toBe(expected);
});

test.each(['', ', .', '|', 'qqqzzz', 'lisbon, japan'])('finds nothing for %j', async (query) => {
  expect(await searchCities(query)).toEqual([]);
});

test('returns at most 8 cities', async () => {
  expect(await searchCities('san')).toHaveLength(8);
});
