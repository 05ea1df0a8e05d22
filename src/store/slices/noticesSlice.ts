import type { OperationInput } from '@daylit/domain/contract/operations';
import type { Notice } from '@daylit/domain/model/safety';
import type { RefusalData } from '@daylit/domain/refusal';
import { HOUR_MS } from '@daylit/domain/time';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { outboxItemQueued, outboxItemRefused } from './outboxSlice';

const DEFAULT_RESEND_DELAY_MS = HOUR_MS;

interface DeferredReport {
  id: string;
  input: OperationInput<'reportMember'>;
  /** Device time. */
  resendAt: number;
}

interface NoticesState {
  /** Oldest first. */
  notices: Notice[];
  /** Notices that the member has acknowledged and the server still lists. */
  acknowledgedIds: string[];
  /** Refused reports. They wait here, because in the outbox they would hold up everything else. */
  deferredReports: DeferredReport[];
}

const initialState: NoticesState = { notices: [], acknowledgedIds: [], deferredReports: [] };

export function canResendReport({ code }: RefusalData): boolean {
  return code === 'reportLimit' || code === 'serverError';
}

export const noticesSlice = createSlice({
  name: 'notices',
  initialState,
  reducers: {
    noticesReceived(state, { payload: notices }: PayloadAction<Notice[]>) {
      state.notices = notices;
      state.acknowledgedIds = state.acknowledgedIds.filter((noticeId) =>
        notices.some(({ id }) => id === noticeId),
      );
    },
    deferredReportResent(state, { payload }: PayloadAction<{ id: string }>) {
      state.deferredReports = state.deferredReports.filter(({ id }) => id !== payload.id);
    },
  },
  extraReducers: (builder) => {
    builder
      .addCase(outboxItemQueued, (state, { payload: item }) => {
        if (item.type === 'acknowledgeNotice') state.acknowledgedIds.push(item.input.noticeId);
      })
      .addCase(outboxItemRefused, (state, { payload: item }) => {
        if (item.type !== 'reportMember' || !canResendReport(item.refusal)) return;
        const resendAt = item.queuedAt + (item.refusal.retryAfterMs ?? DEFAULT_RESEND_DELAY_MS);
        state.deferredReports.push({ id: item.id, input: item.input, resendAt });
      });
  },
});

export const { noticesReceived, deferredReportResent } = noticesSlice.actions;
