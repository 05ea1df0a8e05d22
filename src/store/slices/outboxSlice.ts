import type { RefusalData } from '@daylit/domain/refusal';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { createId } from '../../utils/createId';
import type { DeliveredOutboxItem, OutboxItem, OutboxRequest } from '../outbox/outboxItem';

interface OutboxState {
  /** Oldest first. The first item may already be in flight. */
  items: OutboxItem[];
}

const initialState: OutboxState = { items: [] };

function removeItem(state: OutboxState, itemId: string) {
  state.items = state.items.filter((item) => item.id !== itemId);
}

export const outboxSlice = createSlice({
  name: 'outbox',
  initialState,
  reducers: {
    outboxItemQueued: {
      prepare: (request: OutboxRequest) => ({
        payload: { ...request, id: createId(), queuedAt: Date.now() },
      }),
      reducer(state, action: PayloadAction<OutboxItem>) {
        state.items.push(action.payload);
      },
    },
    outboxItemDelivered(state, action: PayloadAction<DeliveredOutboxItem>) {
      removeItem(state, action.payload.id);
    },
    outboxItemCanceled(state, action: PayloadAction<{ id: string }>) {
      removeItem(state, action.payload.id);
    },
    outboxItemRefused(state, action: PayloadAction<OutboxItem & { refusal: RefusalData }>) {
      removeItem(state, action.payload.id);
    },
  },
});

export const { outboxItemQueued, outboxItemDelivered, outboxItemCanceled, outboxItemRefused } =
  outboxSlice.actions;
