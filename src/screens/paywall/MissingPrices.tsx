import { Banner } from '../../components/Banner';
import { LoadingState } from '../../components/LoadingState';
import type { StorePrices } from '../../hooks/plus/useStorePrices';

type MissingPricesProps = { storePrices: StorePrices };

/** Says why there is nothing to buy. */
export function MissingPrices({ storePrices }: MissingPricesProps) {
  if (storePrices.status === 'loading') return <LoadingState label="Getting prices…" />;
  if (storePrices.status === 'failed') {
    return (
      <Banner
        tone="error"
        text="Prices didn’t load. Check your connection and try again."
        action={{ label: 'Try again', onPress: storePrices.reloadPrices }}
      />
    );
  }
  return <Banner text="Purchases aren’t available in this version of Daylit." />;
}
