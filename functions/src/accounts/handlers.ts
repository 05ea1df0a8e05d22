import type { accountOperations } from '@daylit/domain/contract/accounts';
import type { HandlerTable } from '../core/handlerTypes';
import { createProfile } from './createProfile';
import { setLocation } from './location';
import { openSession } from './openSession';
import { searchCities } from './searchCities';

export const accountHandlers: HandlerTable<typeof accountOperations> = {
  createProfile,
  openSession,
  setLocation,
  searchCities: async (_context, { query }) => ({ cities: await searchCities(query) }),
};
