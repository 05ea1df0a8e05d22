import { getPeerId } from '@daylit/domain/model/matching';
import { useEffect, useState } from 'react';
import { shallowEqual } from 'react-redux';
import { watchMatchList, type MatchListName } from '../../services/matchLists';
import { watchReadTimes } from '../../services/readMarkers';
import {
  selectListedMatches,
  selectMissingPeerCount,
} from '../../store/conversations/conversationSelectors';
import { loadMatchPeers } from '../../store/conversations/conversationThunks';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import {
  matchListChanged,
  moreMatchesRequested,
  readTimesChanged,
} from '../../store/slices/conversationsSlice';
import { useOwnUserId } from '../useAccountSession';
import { useActionListener } from '../useActionListener';
import { useIsOnline } from '../useIsOnline';
import { usePorts } from '../usePorts';

const INITIAL_MATCH_COUNT = 20;

/** Keeps the Matches list, its names and photos, and its read markers current. Mount it once. */
export function useConversationSync(): void {
  const dispatch = useAppDispatch();
  const { firestore } = usePorts().firebase;
  const userId = useOwnUserId();
  const isOnline = useIsOnline();
  const missingPeerCount = useAppSelector(selectMissingPeerCount);
  // Sorted, so that a change of the list's order restarts nothing.
  const peerIds = useAppSelector(
    (state) =>
      selectListedMatches(state)
        .map((match) => getPeerId(match, userId))
        .sort(),
    shallowEqual,
  );

  useMatchListListener('all');
  useMatchListListener('new');

  useEffect(
    () => watchReadTimes(firestore, userId, peerIds, (times) => dispatch(readTimesChanged(times))),
    [dispatch, firestore, userId, peerIds],
  );

  useEffect(() => {
    if (isOnline) void dispatch(loadMatchPeers());
  }, [dispatch, isOnline, missingPeerCount]);
}

function useMatchListListener(listName: MatchListName): void {
  const dispatch = useAppDispatch();
  const { firestore } = usePorts().firebase;
  const userId = useOwnUserId();
  const list = useAppSelector((state) => state.conversations.lists[listName]);
  const [maxCount, setMaxCount] = useState(INITIAL_MATCH_COUNT);

  // A new limit reads the whole list again; doubling keeps the total number of reads linear.
  useActionListener(moreMatchesRequested, (requestedName) => {
    if (requestedName === listName && list?.matches.length === maxCount) setMaxCount(maxCount * 2);
  });

  useEffect(
    () =>
      watchMatchList(firestore, { userId, listName, maxCount }, (matches) => {
        dispatch(matchListChanged({ listName, matches, hasMore: matches.length === maxCount }));
      }),
    [dispatch, firestore, userId, listName, maxCount],
  );
}
