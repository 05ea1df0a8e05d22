import { POWER_UPS, type PowerUp } from '../model/billing';

export interface Plan {
  id: string;
  benefit: 'plus';
  monthCount: 1 | 12;
}

export interface Pack {
  id: string;
  benefit: PowerUp;
  quantity: number;
}

export type Product = Plan | Pack;

/** Product ids are permanent and must match the app stores' listings, which hold the prices. */
export const PLANS: readonly Plan[] = [
  { id: 'daylit.plus.yearly', benefit: 'plus', monthCount: 12 },
  { id: 'daylit.plus.monthly', benefit: 'plus', monthCount: 1 },
];

const PACK_QUANTITIES: Record<PowerUp, readonly number[]> = {
  superLikes: [5, 15, 30],
  boosts: [1, 5, 10],
  extensions: [1, 3, 6],
  recovers: [1, 3, 6],
  games: [5, 15, 30],
};

export const PACKS: readonly Pack[] = POWER_UPS.flatMap((benefit) =>
  PACK_QUANTITIES[benefit].map((quantity) => ({
    // Google Play accepts no capitals in a product id.
    id: `daylit.${benefit.toLowerCase()}.${quantity}`,
    benefit,
    quantity,
  })),
);

export function findProduct(productId: string): Product | undefined {
  return [...PLANS, ...PACKS].find((product) => product.id === productId);
}
