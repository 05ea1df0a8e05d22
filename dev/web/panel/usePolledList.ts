import { useEffect, useState } from 'react';

const POLL_INTERVAL_MS = 1000;
const MAX_ITEM_COUNT = 20;

/** The newest items of a dev API list, newest first. `fetchItems` must be a stable function. */
export function usePolledList<Item>(fetchItems: () => Promise<Item[]>) {
  const [result, setResult] = useState<{ items: Item[]; status?: string }>({ items: [] });

  useEffect(() => {
    function refreshItems() {
      fetchItems().then(
        (items) => setResult({ items: items.slice(-MAX_ITEM_COUNT).reverse() }),
        () => setResult({ items: [], status: 'Not connected. Is npm run dev still running?' }),
      );
    }
    refreshItems();
    const intervalId = setInterval(refreshItems, POLL_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [fetchItems]);

  return result;
}
