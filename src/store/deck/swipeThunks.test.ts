import { describe, expect, test } from 'vitest';
import {
  BALANCE,
  createCard,
  createDeckStore,
  ENTITLEMENT,
  VIEWER,
} from '../../../test/support/createDeckStore';
import { memberRemoved } from '../memberRemoved';
import { matchFound } from '../slices/deckSlice';

describe('queueSwipe', () => {
  test('moves the card from the deck to the outbox', () => {
    const store = createDeckStore(['a', 'b']);
    store.swipeCard('a', 'like');
    expect(store.getCardIds()).toEqual(['b']);
    expect(store.getOutboxItems()).toMatchObject([{ input: { toId: 'a', kind: 'like' } }]);
  });

  test('ignores a second swipe on the same card', () => {
    const store = createDeckStore(['a', 'b']);
    store.swipeCard('a', 'like');
    store.swipeCard('a', 'pass');
    expect(store.getOutboxItems()).toHaveLength(1);
  });

  test.each([
    ['noLikesLeft', 'like', { balance: { ...BALANCE, likesToday: 25 } }],
    ['noCredit', 'super', { balance: { ...BALANCE, superLikesToday: 1 } }],
    ['incognitoLapsed', 'pass', { user: { ...VIEWER, incognito: true } }],
    ['noLivePhoto', 'pass', { freshPhotos: [] }],
  ])('refuses with %s and queues nothing', (code, kind, documents) => {
    const store = createDeckStore(['a'], documents);
    expect(store.swipeCard('a', kind)).toMatchObject({ code });
    expect(store.getOutboxItems()).toEqual([]);
  });

  test('returns the card to the deck when the server refuses an over-quota like', () => {
    const store = createDeckStore(['a', 'b']);
    store.swipeCard('a', 'like');
    store.refuseFirstItem('noLikesLeft');
    expect(store.getCardIds()).toEqual(['a', 'b']);
  });

  test('does not return the card of an unavailable member', () => {
    const store = createDeckStore(['a', 'b']);
    store.swipeCard('a', 'like');
    store.refuseFirstItem('memberUnavailable');
    expect(store.getCardIds()).toEqual(['b']);
  });

  test('does not return the card of a member who was blocked after the swipe', () => {
    const store = createDeckStore(['a', 'b']);
    store.swipeCard('a', 'like');
    store.dispatch(memberRemoved({ userId: 'a' }));
    store.refuseFirstItem('noLikesLeft');
    expect(store.getCardIds()).toEqual(['b']);
  });
});

describe('queueRewind', () => {
  function createSubscriberStore() {
    return createDeckStore(['a', 'b', 'c'], { entitlement: ENTITLEMENT });
  }

  test('restores the original order when repeated', () => {
    const store = createSubscriberStore();
    for (const id of ['a', 'b']) {
      store.swipeCard(id, 'pass');
      store.deliverFirstItem();
    }
    store.rewindSwipe();
    store.rewindSwipe();
    expect(store.getCardIds()).toEqual(['a', 'b', 'c']);
    expect(store.getOutboxItems().map((item) => item.input.toId)).toEqual(['b', 'a']);
  });

  test('cancels a like that waits behind another outbox item', () => {
    const store = createSubscriberStore();
    store.swipeCard('a', 'pass');
    store.swipeCard('b', 'like');
    store.rewindSwipe();
    expect(store.getOutboxItems()).toMatchObject([{ type: 'sendSwipe', input: { toId: 'a' } }]);
  });

  test('replaces a like that may be in flight with a rewind', () => {
    const store = createSubscriberStore();
    store.swipeCard('a', 'like');
    store.rewindSwipe();
    expect(store.getOutboxItems()).toMatchObject([{ type: 'rewindSwipe', input: { toId: 'a' } }]);
  });

  test('keeps the card when the rewound like never reached the server', () => {
    const store = createSubscriberStore();
    store.swipeCard('a', 'like');
    store.rewindSwipe();
    store.refuseFirstItem('nothingToRewind');
    expect(store.getCardIds()).toEqual(['a', 'b', 'c']);
  });

  test('removes the card again when the like had already matched on the server', () => {
    const store = createSubscriberStore();
    store.swipeCard('a', 'like');
    store.rewindSwipe();
    store.refuseFirstItem('rewindAfterMatch');
    expect(store.getCardIds()).toEqual(['b', 'c']);
  });

  test('stops at a super like', () => {
    const store = createSubscriberStore();
    store.swipeCard('a', 'super');
    expect(store.rewindSwipe()).toEqual({ code: 'rewindAfterSuperLike' });
  });

  test('stops at a like that the other member returned later', () => {
    const store = createSubscriberStore();
    store.swipeCard('a', 'like');
    store.deliverFirstItem();
    store.dispatch(matchFound({ userId: 'a' }));
    expect(store.rewindSwipe()).toEqual({ code: 'rewindAfterMatch' });
  });

  test('does not restore the card of a blocked member', () => {
    const store = createSubscriberStore();
    store.swipeCard('a', 'pass');
    store.dispatch(memberRemoved({ userId: 'a' }));
    store.rewindSwipe();
    expect(store.getCardIds()).toEqual(['b', 'c']);
  });

  test('takes the card from the server when the device holds no swipe', () => {
    const store = createSubscriberStore();
    store.rewindSwipe();
    store.deliverFirstItem({ toId: 'z', card: createCard('z') });
    expect(store.getCardIds()).toEqual(['z', 'a', 'b', 'c']);
  });
});
