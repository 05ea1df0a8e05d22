import { PACKS, PLANS } from '@daylit/domain/billing/products';
import type { PowerUp } from '@daylit/domain/model/billing';
import { startCase } from 'es-toolkit';
import type { StoreListing } from './storeApi';

const PLAN_CENTS_BY_MONTH_COUNT = { 1: 1299, 12: 7999 };
const CREDIT_EUROS: Record<PowerUp, number> = {
  superLikes: 1.4,
  boosts: 4,
  extensions: 2,
  recovers: 3,
  games: 0.6,
};
/** Below 1, so that a larger pack costs less per credit. */
const QUANTITY_EXPONENT = 0.8;

function createListing(id: string, title: string, priceCents: number): StoreListing {
  const displayPrice = `€${(priceCents / 100).toFixed(2)}`;
  return { id, title, displayPrice, priceMicros: priceCents * 10_000 };
}

export const STORE_LISTINGS = [
  ...PLANS.map(({ id, monthCount }) => {
    const title = `Daylit Plus, ${monthCount === 1 ? 'monthly' : 'yearly'}`;
    return createListing(id, title, PLAN_CENTS_BY_MONTH_COUNT[monthCount]);
  }),
  ...PACKS.map(({ id, benefit, quantity }) => {
    const euros = Math.round(CREDIT_EUROS[benefit] * quantity ** QUANTITY_EXPONENT);
    return createListing(id, `${startCase(benefit)} × ${quantity}`, euros * 100 - 1);
  }),
];

export function getStoreListing(productId: string): StoreListing {
  const listing = STORE_LISTINGS.find(({ id }) => id === productId);
  if (!listing) throw new Error(`The dev store lists no productId "${productId}"`);
  return listing;
}
