import { beforeEach, expect, jest, test } from '@jest/globals';
import notifee, { EventType } from '@notifee/react-native';
import { Platform } from 'react-native';
import { createNotifications } from '../../../src/phone/notifications';

const message = {
  id: 'message-1',
  recipientId: 'sam',
  kind: 'message',
  title: 'Maya',
  body: 'Sent you a message',
  matchId: 'maya_sam',
};
const listener = jest.fn();
let notifications;

function emitEvent({ source = 'onForegroundEvent', type = EventType.PRESS, data = message } = {}) {
  const [handleEvent] = notifee[source].mock.lastCall;
  handleEvent({ type, detail: { notification: { data } } });
}

beforeEach(() => {
  notifee.getInitialNotification.mockResolvedValue(null);
  notifications = createNotifications();
});

test('displays a message on the channel of its kind', async () => {
  await notifications.displayMessage(message);
  expect(notifee.createChannel.mock.lastCall).toMatchObject([{ id: 'message', name: 'Messages' }]);
  expect(notifee.displayNotification.mock.lastCall).toMatchObject([
    { id: 'message-1', data: message, android: { channelId: 'message' } },
  ]);
});

test('keeps markup in a name as text', async () => {
  await notifications.displayMessage({ ...message, title: '<b>Maya' });
  const title = Platform.select({ ios: '<b>Maya', android: '&lt;b&gt;Maya' });
  expect(notifee.displayNotification.mock.lastCall).toMatchObject([{ title }]);
});

test.each(['onForegroundEvent', 'onBackgroundEvent'])('delivers a press from %s', (source) => {
  notifications.onPress(listener);
  emitEvent({ source });
  expect(listener).toHaveBeenCalledWith(message);
});

test.each([
  ['a dismissal', { type: EventType.DISMISSED }],
  ['a notification with unknown data', { data: { campaign: 'spring' } }],
])('ignores %s', (_name, event) => {
  notifications.onPress(listener);
  emitEvent(event);
  expect(listener).not.toHaveBeenCalled();
});

test('returns the initial notification once', async () => {
  notifee.getInitialNotification.mockResolvedValue({ notification: { data: message } });
  expect(await notifications.getLaunchMessage()).toEqual(message);
  expect(await notifications.getLaunchMessage()).toBeNull();
});

test('keeps a press that precedes every listener as the launch message', async () => {
  emitEvent({ source: 'onBackgroundEvent' });
  expect(await notifications.getLaunchMessage()).toEqual(message);
});

test('does not deliver the launch message again as a press', async () => {
  notifee.getInitialNotification.mockResolvedValue({ notification: { data: message } });
  await notifications.getLaunchMessage();
  notifications.onPress(listener);
  emitEvent();
  expect(listener).not.toHaveBeenCalled();
});

test('delivers a press on a message that was displayed again', async () => {
  notifications.onPress(listener);
  emitEvent();
  await notifications.displayMessage(message);
  emitEvent();
  expect(listener).toHaveBeenCalledTimes(2);
});
