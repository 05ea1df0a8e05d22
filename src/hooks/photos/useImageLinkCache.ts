import { createImageLinkCache, type ImageLinkCache } from '../../services/imageLinkCache';
import { callOperation } from '../../store/callOperation';
import { getServerTime } from '../../store/slices/clockSlice';
import type { AppStore } from '../../store/storeTypes';
import { useAccountSession } from '../useAccountSession';

const cachesByStore = new WeakMap<AppStore, ImageLinkCache>();

function getLinkCache(store: AppStore): ImageLinkCache {
  const linkCache =
    cachesByStore.get(store) ??
    createImageLinkCache({
      fetchLinks: async (images) =>
        (await store.dispatch(callOperation('renewImageLinks', { images }))).images,
      getServerTime: () => getServerTime(store.getState()),
    });
  cachesByStore.set(store, linkCache);
  return linkCache;
}

/** One cache per account session, so no link outlives a sign-out. */
export function useImageLinkCache(): ImageLinkCache {
  return getLinkCache(useAccountSession().store);
}
