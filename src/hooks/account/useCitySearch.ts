import type { City } from '@daylit/domain/contract/accounts';
import { PROFILE_LIMITS } from '@daylit/domain/limits/profile';
import { useEffect, useState } from 'react';
import { useOperationQuery } from '../useOperationQuery';

const DEBOUNCE_MS = 200;

/** `cities` keeps the previous results while the next ones load, and is null without any. */
export function useCitySearch(text: string) {
  const query = text.trim();
  const [debouncedQuery, setDebouncedQuery] = useState(query);
  useEffect(() => {
    const timer = setTimeout(() => setDebouncedQuery(query), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [query]);

  const isSearchable = debouncedQuery.length >= PROFILE_LIMITS.minCityQueryLength;
  const { data, refusal, isFetching, reloadData } = useOperationQuery(
    'searchCities',
    isSearchable ? { query: debouncedQuery } : null,
  );

  const [previousCities, setPreviousCities] = useState<City[] | null>(null);
  const cities = isSearchable && !refusal ? (data?.cities ?? previousCities) : null;
  if (cities !== previousCities) setPreviousCities(cities);

  return { cities, refusal, isFetching, reloadData };
}
