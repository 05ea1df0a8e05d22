import { Image } from 'expo-image';
import { useEffect, useRef } from 'react';
import { selectListedMatches } from '../../store/conversations/conversationSelectors';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { invalidateOperations } from '../../store/serverApi';
import { useImageLinkCache } from './useImageLinkCache';

/** When a match ends, drops every cached album, link and bitmap. An open album is fetched again. */
export function useMatchImageCleanup(): void {
  const dispatch = useAppDispatch();
  const linkCache = useImageLinkCache();
  const matches = useAppSelector(selectListedMatches);
  const activeIdsRef = useRef<string[]>([]);

  useEffect(() => {
    const activeIds = matches.filter(({ state }) => state === 'active').map(({ id }) => id);
    const hasMatchEnded = activeIdsRef.current.some((id) => !activeIds.includes(id));
    activeIdsRef.current = activeIds;
    if (!hasMatchEnded) return;
    linkCache.clearLinks();
    dispatch(invalidateOperations('getMemberAlbum'));
    void Image.clearMemoryCache();
  }, [matches, linkCache, dispatch]);
}
