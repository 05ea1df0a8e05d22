import {
  applyLatestPage,
  applyOlderPage,
  mergeMessages,
  MESSAGE_PAGE_SIZE,
  type MessageHistory,
} from '@daylit/domain/chat/messageHistory';
import type { Message } from '@daylit/domain/model/messages';
import { compact } from 'es-toolkit';
import { useEffect, useEffectEvent, useState } from 'react';
import { readOlderMessages, watchLatestMessages, watchMessage } from '../../services/messageReader';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { latestPageChanged } from '../../store/slices/conversationsSlice';
import { usePorts } from '../usePorts';

export type OlderPageStatus = 'idle' | 'loading' | 'failed';

/** `history` starts from the cached page, and is null until there is a page to show. */
export function useMessageHistory(matchId: string) {
  const dispatch = useAppDispatch();
  const { firestore } = usePorts().firebase;
  const cachedPage = useAppSelector((state) =>
    state.conversations.cachedPages.find((page) => page.matchId === matchId),
  );
  const [history, setHistory] = useState(() =>
    cachedPage ? applyLatestPage(null, cachedPage.messages) : null,
  );
  const [olderPageStatus, setOlderPageStatus] = useState<OlderPageStatus>('idle');

  useEffect(() => {
    let isFirstPage = true;
    return watchLatestMessages(firestore, matchId, (messages) => {
      setHistory((current) => applyLatestPage(current, messages));
      dispatch(latestPageChanged({ matchId, messages, isFirstPage }));
      isFirstPage = false;
    });
  }, [dispatch, firestore, matchId]);

  useOlderGameUpdates(history, (message) =>
    setHistory((current) => current && mergeMessages(current, [message])),
  );

  async function loadOlderPage() {
    const cursor = history?.messages.at(-1);
    if (!cursor || !history?.hasOlder || olderPageStatus === 'loading') return;
    setOlderPageStatus('loading');
    try {
      const page = await readOlderMessages(firestore, cursor);
      setHistory((current) => current && applyOlderPage(current, cursor, page));
      setOlderPageStatus('idle');
    } catch {
      setOlderPageStatus('failed');
    }
  }

  return { history, olderPageStatus, loadOlderPage: () => void loadOlderPage() };
}

/** An open game is the only message that changes, so only these are watched beyond the live page. */
function useOlderGameUpdates(history: MessageHistory | null, onChange: (game: Message) => void) {
  const { firestore } = usePorts().firebase;
  const handleChange = useEffectEvent(onChange);
  const joinedGameIds = (history?.messages ?? [])
    .slice(MESSAGE_PAGE_SIZE)
    .filter((message) => message.kind === 'game' && message.state === 'open')
    .map((message) => message.id)
    .join();

  useEffect(() => {
    const subscriptions = compact(joinedGameIds.split(',')).map((messageId) =>
      watchMessage(firestore, messageId, (message) => handleChange(message)),
    );
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }, [firestore, joinedGameIds]);
}
