import { describe, expect, it } from 'vitest';
import {
  createMatchFixture,
  createOutboxText,
  createTextFixture,
} from '../../../test/fixtures/conversations';
import { selectConversations } from '../conversations/conversationSelectors';
import { memberRemoved } from '../memberRemoved';
import {
  chatDraftChanged,
  conversationsSlice,
  latestPageChanged,
  matchListChanged,
  readTimesChanged,
} from './conversationsSlice';
import { outboxItemDelivered, outboxItemRefused } from './outboxSlice';

const matchId = 'maya_sam';
const message = createTextFixture(10, 'sam');
const listAction = createListAction(
  createMatchFixture({ lastMessage: { senderId: 'maya', sentAt: 10 } }),
);
const endAction = createListAction(createMatchFixture({ state: 'unmatched' }));
const removalAction = memberRemoved({ userId: 'maya' });
const pageAction = latestPageChanged({ matchId, messages: [message], isFirstPage: false });
const deliveryAction = outboxItemDelivered(createOutboxText(message.id));

function createListAction(...matches) {
  return matchListChanged({ listName: 'all', matches, hasMore: false });
}

function reduceActions(...actions) {
  return actions.reduce(conversationsSlice.reducer, conversationsSlice.getInitialState());
}

function listConversations(...actions) {
  return selectConversations({ conversations: reduceActions(...actions) }, 'sam');
}

describe('a sent message', () => {
  it('stays visible between its acknowledgement and its snapshot', () => {
    const emptyPage = latestPageChanged({ matchId, messages: [], isFirstPage: false });
    expect(reduceActions(deliveryAction, emptyPage).settledItems).toHaveLength(1);
  });

  it.each([
    ['before', [deliveryAction, pageAction]],
    ['after', [pageAction, deliveryAction]],
  ])('leaves no copy when its acknowledgement comes %s its snapshot', (_name, actions) => {
    expect(reduceActions(...actions).settledItems).toEqual([]);
  });
});

describe('an ended conversation', () => {
  it.each([
    ['the peer', endAction],
    ['the member', removalAction],
  ])('loses its cached messages and draft when %s ends it', (_name, action) => {
    const draftAction = chatDraftChanged({ matchId, text: 'Hello' });
    const { cachedPages, drafts } = reduceActions(listAction, pageAction, draftAction, action);
    expect({ cachedPages, drafts }).toEqual({ cachedPages: [], drafts: {} });
  });

  it('keeps the text of a refused message', () => {
    const refusal = { code: 'conversationEnded' };
    const state = reduceActions(
      outboxItemRefused({ ...createOutboxText('A'), refusal }),
      endAction,
    );
    expect(state.settledItems).toMatchObject([{ input: { text: 'A' }, delivery: { refusal } }]);
  });

  it('stays out of the list while its unmatch is queued', () => {
    expect(listConversations(listAction, removalAction, listAction)).toEqual([]);
  });

  it('returns to the list when its unmatch is refused', () => {
    const refusalAction = outboxItemRefused({ type: 'unmatchMember', input: { userId: 'maya' } });
    expect(listConversations(listAction, removalAction, refusalAction)).toHaveLength(1);
  });
});

describe('the unread dot', () => {
  it('is off until the read marker has loaded', () => {
    expect(listConversations(listAction)).toMatchObject([{ isUnread: false }]);
  });

  it.each([null, 5])('stays off when the server still reports the marker %s', (serverReadAt) => {
    const markerActions = [10, serverReadAt].map((readAt) =>
      readTimesChanged({ [matchId]: readAt }),
    );
    expect(listConversations(listAction, ...markerActions)).toMatchObject([{ isUnread: false }]);
  });
});

it('lists a new match with a member who was blocked and unblocked', () => {
  const unblockAction = outboxItemDelivered({ type: 'unblockMember', input: { userId: 'maya' } });
  expect(listConversations(removalAction, unblockAction, listAction)).toHaveLength(1);
});
