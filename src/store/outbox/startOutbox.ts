import { isTransientRefusal, toRefusalData } from '@daylit/domain/contract/callableErrors';
import type { RefusalData } from '@daylit/domain/refusal';
import type { Unsubscribe } from '../../services/ports';
import { getBackoffMs } from '../../utils/getBackoffMs';
import { outboxItemDelivered, outboxItemRefused } from '../slices/outboxSlice';
import type { AppStore } from '../storeTypes';
import type { DeliveredOutboxItem, OutboxItem } from './outboxItem';

/** An item on which the server keeps failing must not block the queue forever. */
const MAX_SERVER_ERRORS = 10;

/** Delivers the queued items one at a time, in order, with exponential backoff. */
export function startOutbox(
  store: AppStore,
  deliverItem: (item: OutboxItem) => Promise<DeliveredOutboxItem>,
): Unsubscribe {
  let isStopped = false;
  let isSending = false;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let failures: RefusalData[] = [];

  function sendNextItem() {
    const { outbox, connection } = store.getState();
    // Going offline cancels the backoff, so that reconnecting retries at once.
    if (!connection.isOnline) cancelRetry();
    const [item] = outbox.items;
    if (!item || !connection.isOnline || isStopped || isSending || retryTimer !== undefined) return;
    void sendItem(item);
  }

  async function sendItem(item: OutboxItem) {
    isSending = true;
    try {
      store.dispatch(outboxItemDelivered(await deliverItem(item)));
      failures = [];
    } catch (error) {
      handleFailure(item, toRefusalData(error));
    }
    isSending = false;
    sendNextItem();
  }

  function handleFailure(item: OutboxItem, refusal: RefusalData) {
    failures.push(refusal);
    const serverErrorCount = failures.filter(({ code }) => code === 'serverError').length;
    if (!isTransientRefusal(refusal) || serverErrorCount >= MAX_SERVER_ERRORS) {
      failures = [];
      store.dispatch(outboxItemRefused({ ...item, refusal }));
      return;
    }
    const backoffMs = getBackoffMs(failures.length, refusal.retryAfterMs);
    retryTimer = setTimeout(() => {
      cancelRetry();
      sendNextItem();
    }, backoffMs);
  }

  function cancelRetry() {
    clearTimeout(retryTimer);
    retryTimer = undefined;
  }

  const unsubscribe = store.subscribe(sendNextItem);
  sendNextItem();
  return () => {
    isStopped = true;
    cancelRetry();
    unsubscribe();
  };
}
