import { writeProfileChanges } from '../../services/accountDocuments';
import { callOperation, requireSignedInUserId } from '../callOperation';
import { deliverMessage } from '../conversations/deliverMessage';
import type { AppThunk } from '../storeTypes';
import type { DeliveredOutboxItem, OutboxItem } from './outboxItem';

export function deliverOutboxItem(item: OutboxItem): AppThunk<Promise<DeliveredOutboxItem>> {
  return async (dispatch, _getState, services) => {
    const userId = await requireSignedInUserId(services);
    const { firestore } = services.ports.firebase;

    if (item.type === 'writeMessage') {
      await dispatch(deliverMessage(item.id, item.input));
      return { ...item, result: null };
    }
    if (item.type === 'writeProfile') {
      await writeProfileChanges(firestore, userId, item.input);
      return { ...item, result: null };
    }
    const result = await dispatch(callOperation(item.type, item.input, item.id));
    // TypeScript cannot correlate `type` and `result` across the union of operations.
    return { ...item, result } as DeliveredOutboxItem;
  };
}
