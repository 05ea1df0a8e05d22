import { PROFILE_LIMITS } from '@daylit/domain/limits/profile';
import { deburr, orderBy } from 'es-toolkit';
import { loadCityRecords } from './cities';

export async function searchCities(query: string) {
  const prefix = deburr(query).trim().toLowerCase();
  const countryNames = new Intl.DisplayNames('en', { type: 'region' });
  const matches = (await loadCityRecords()).filter(({ name }) =>
    deburr(name).toLowerCase().startsWith(prefix),
  );
  return orderBy(matches, ['population'], ['desc'])
    .slice(0, PROFILE_LIMITS.maxCityResults)
    .map(({ cityId, name, country }) => ({
      id: cityId,
      name,
      region: '',
      country: countryNames.of(country) ?? country,
    }));
}
