import { pushMessageSchema, type NotificationKind, type PushMessage } from '@daylit/domain/push';
import notifee, {
  AndroidImportance,
  AndroidVisibility,
  EventType,
  type Event,
  type Notification,
} from '@notifee/react-native';
import { escape } from 'es-toolkit';
import { Platform } from 'react-native';
import { colors } from '../config/theme';
import type { Notifications } from '../services/ports';

const CHANNELS: Record<NotificationKind, { name: string; importance: AndroidImportance }> = {
  match: { name: 'New matches', importance: AndroidImportance.HIGH },
  message: { name: 'Messages', importance: AndroidImportance.HIGH },
  game: { name: 'Games', importance: AndroidImportance.HIGH },
  superLike: { name: 'Super likes', importance: AndroidImportance.DEFAULT },
  photoReminder: { name: 'Photo reminders', importance: AndroidImportance.DEFAULT },
};

async function displayMessage(message: PushMessage): Promise<void> {
  const { matchId, ...requiredFields } = message;
  // Idempotent on Android and a no-op on iOS.
  await notifee.createChannel({ id: message.kind, ...CHANNELS[message.kind] });
  await notifee.displayNotification({
    id: message.id,
    // Android parses both as HTML, and they can contain a member's name.
    title: escapeForPlatform(message.title),
    body: escapeForPlatform(message.body),
    // notifee rejects undefined values.
    data: matchId ? { ...requiredFields, matchId } : requiredFields,
    android: {
      channelId: message.kind,
      smallIcon: 'ic_notification',
      color: colors.accent,
      visibility: AndroidVisibility.PRIVATE,
      pressAction: { id: 'default' },
    },
    ios: { sound: 'default', threadId: matchId ?? message.kind },
  });
}

function escapeForPlatform(text: string): string {
  return Platform.OS === 'android' ? escape(text) : text;
}

function parseMessage(notification: Notification | undefined): PushMessage | null {
  return pushMessageSchema.safeParse(notification?.data).data ?? null;
}

/** Call once from the entry module: notifee needs its background handler before React mounts. */
export function createNotifications(): Notifications {
  const listeners = new Set<(message: PushMessage) => void>();
  // A cold start reports one press twice: as an event and as the initial notification.
  const handledIds = new Set<string>();
  let pendingMessage: PushMessage | null = null;

  function handleEvent({ type, detail }: Event): void {
    const message = type === EventType.PRESS ? parseMessage(detail.notification) : null;
    if (!message || handledIds.has(message.id)) return;
    if (listeners.size === 0) {
      pendingMessage = message;
      return;
    }
    handledIds.add(message.id);
    listeners.forEach((listener) => listener(message));
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent((event) => {
    handleEvent(event);
    return Promise.resolve();
  });

  return {
    displayMessage(message) {
      handledIds.delete(message.id);
      return displayMessage(message);
    },
    onPress(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    async getLaunchMessage() {
      const initialNotification = await notifee.getInitialNotification();
      const message = pendingMessage ?? parseMessage(initialNotification?.notification);
      pendingMessage = null;
      if (!message || handledIds.has(message.id)) return null;
      handledIds.add(message.id);
      return message;
    },
    dismissAll: () => notifee.cancelDisplayedNotifications(),
  };
}
