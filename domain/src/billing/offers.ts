import type { Product } from './products';

interface Price {
  id: string;
  displayPrice: string;
  priceMicros: number;
}

export type Offer<Item extends Product> = Item & {
  displayPrice: string;
  /** Against the highest price per month or per credit among the offers; rounded down. */
  savingPercent: number;
};

function getUnitCount(product: Product): number {
  return product.benefit === 'plus' ? product.monthCount : product.quantity;
}

/** Leaves out the products that the store does not list. */
export function createOffers<Item extends Product>(
  products: readonly Item[],
  prices: readonly Price[],
): Offer<Item>[] {
  const listings = products.flatMap((product) => {
    const price = prices.find(({ id }) => id === product.id);
    return price ? { product, price, unitPrice: price.priceMicros / getUnitCount(product) } : [];
  });
  const maxUnitPrice = Math.max(...listings.map(({ unitPrice }) => unitPrice));
  return listings.map(({ product, price, unitPrice }) => ({
    ...product,
    displayPrice: price.displayPrice,
    savingPercent: Math.floor((100 * (maxUnitPrice - unitPrice)) / maxUnitPrice),
  }));
}
