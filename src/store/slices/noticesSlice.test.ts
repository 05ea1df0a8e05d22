import { expect, it } from 'vitest';
import { noticesReceived, noticesSlice } from './noticesSlice';
import { outboxItemQueued, outboxItemRefused } from './outboxSlice';

const REPORT_INPUT = { userId: 'bo', name: 'Bo', reason: 'scam', text: 'Asked for money' };
const REPORT_ITEM = { type: 'reportMember', input: REPORT_INPUT, id: 'item', queuedAt: 100 };
const ACKNOWLEDGEMENT = outboxItemQueued({ type: 'acknowledgeNotice', input: { noticeId: 'n' } });

function reduceActions(...actions) {
  return actions.reduce(noticesSlice.reducer, undefined);
}

it('keeps a report that the daily limit refused, until the limit ends', () => {
  const refusal = { code: 'reportLimit', retryAfterMs: 50 };
  const state = reduceActions(outboxItemRefused({ ...REPORT_ITEM, refusal }));
  expect(state.deferredReports).toEqual([{ id: 'item', input: REPORT_INPUT, resendAt: 150 }]);
});

it('drops a report that resending cannot help', () => {
  const state = reduceActions(outboxItemRefused({ ...REPORT_ITEM, refusal: { code: 'caseFull' } }));
  expect(state.deferredReports).toEqual([]);
});

it('remembers an acknowledgement while the server still lists the notice', () => {
  const state = reduceActions(ACKNOWLEDGEMENT, noticesReceived([{ id: 'n' }]));
  expect(state.acknowledgedIds).toEqual(['n']);
});

it('forgets an acknowledgement once the notice is deleted', () => {
  expect(reduceActions(ACKNOWLEDGEMENT, noticesReceived([])).acknowledgedIds).toEqual([]);
});
