import type { City } from '@daylit/domain/contract/accounts';
import { createCityScorer } from '@daylit/domain/geo/cityMatching';
import { PROFILE_LIMITS } from '@daylit/domain/limits/profile';
import { uniqBy } from 'es-toolkit';
import { loadCityIndex } from './cityIndex';

/** Best first: by closeness of the match, weighted by population. */
export async function searchCities(query: string): Promise<City[]> {
  const scoreCity = createCityScorer(query);
  const rankedCities = (await loadCityIndex())
    .filter((city) => scoreCity(city) > 0)
    .map((city) => ({ city, rank: scoreCity(city) * (city.population + 1) }))
    .sort((first, second) => second.rank - first.rank)
    .map(({ city }) => city);
  // A member could not tell two results with the same labels apart.
  const distinctCities = uniqBy(
    rankedCities,
    ({ name, region, country }) => `${name}|${region}|${country}`,
  );
  return distinctCities.slice(0, PROFILE_LIMITS.maxCityResults);
}
