import type { Page } from '@playwright/test';
import { DEVICE_STATE_KEY, type DeviceState } from '../../../dev/web/deviceState';

/** Changes the simulated phone while the app runs, as the dev panel does. */
export function updateDevice(page: Page, changes: Partial<DeviceState>) {
  return page.evaluate(
    ({ key, changes }) => {
      const state = JSON.parse(localStorage.getItem(key) ?? '{}');
      localStorage.setItem(key, JSON.stringify({ ...state, ...changes }));
      window.dispatchEvent(new StorageEvent('storage', { key }));
    },
    { key: DEVICE_STATE_KEY, changes },
  );
}

/** Cuts the app off from the server. The page itself still reloads, like an installed app. */
export function setAirplaneMode(page: Page, isAirplaneMode: boolean) {
  return updateDevice(page, { isAirplaneMode });
}

export function readPlayedHaptics(page: Page): Promise<DeviceState['playedHaptics']> {
  return page.evaluate(
    (key) => JSON.parse(localStorage.getItem(key) ?? '{}').playedHaptics ?? [],
    DEVICE_STATE_KEY,
  );
}

/** Gives the page a platform authenticator that approves every passkey prompt. */
export async function addVirtualAuthenticator(page: Page) {
  const session = await page.context().newCDPSession(page);
  await session.send('WebAuthn.enable');
  await session.send('WebAuthn.addVirtualAuthenticator', {
    options: {
      protocol: 'ctap2',
      transport: 'internal',
      hasResidentKey: true,
      hasUserVerification: true,
      isUserVerified: true,
    },
  });
}
