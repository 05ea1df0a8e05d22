import type { PushMessage } from '@daylit/domain/push';
import type { Notifications } from '../../../src/services/ports';
import { readDeviceState, updateDeviceState } from '../deviceState';
import { showSystemOverlay } from './systemOverlay';

const BANNER_DURATION_MS = 5000;

const pressListeners = new Set<(message: PushMessage) => void>();
let banner: { remove: () => void; timeoutId: number } | null = null;

function dismissBanner() {
  window.clearTimeout(banner?.timeoutId);
  banner?.remove();
  banner = null;
}

function handleBannerPress(message: PushMessage) {
  dismissBanner();
  pressListeners.forEach((listener) => listener(message));
}

export const notifications: Notifications = {
  displayMessage(message) {
    dismissBanner();
    const remove = showSystemOverlay(
      <button
        className="notification-banner"
        aria-label={`Notification: ${message.title}. ${message.body}`}
        onClick={() => handleBannerPress(message)}
      >
        <strong>{message.title}</strong>
        {message.body}
      </button>,
    );
    banner = { remove, timeoutId: window.setTimeout(dismissBanner, BANNER_DURATION_MS) };
    return Promise.resolve();
  },

  onPress(listener) {
    pressListeners.add(listener);
    return () => pressListeners.delete(listener);
  },

  getLaunchMessage() {
    const { launchMessage } = readDeviceState();
    updateDeviceState({ launchMessage: null });
    return Promise.resolve(launchMessage);
  },

  dismissAll: () => Promise.resolve(dismissBanner()),
};
