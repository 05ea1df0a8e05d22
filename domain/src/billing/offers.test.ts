import { describe, expect, test } from 'vitest';
import { createOffers } from './offers';
import { PLANS } from './products';

const yearlyPrice = { id: 'daylit.plus.yearly', displayPrice: '€79.99', priceMicros: 79_990_000 };
const monthlyPrice = { id: 'daylit.plus.monthly', displayPrice: '€12.99', priceMicros: 12_990_000 };

describe('createOffers', () => {
  test('rounds a saving of 48.7% down', () => {
    const offers = createOffers(PLANS, [monthlyPrice, yearlyPrice]);
    expect(offers.map((offer) => offer.savingPercent)).toEqual([48, 0]);
  });

  test('leaves out a product that the store does not list', () => {
    expect(createOffers(PLANS, [yearlyPrice])).toMatchObject([
      { id: yearlyPrice.id, savingPercent: 0 },
    ]);
  });
});
