import { disableNetwork, enableNetwork, type Firestore } from 'firebase/firestore';
import type { Connectivity } from '../../../src/services/ports';
import { readDeviceState } from '../deviceState';

const readIsOnline = () => navigator.onLine && !readDeviceState().isAirplaneMode;

function failFetchInAirplaneMode() {
  const nativeFetch = window.fetch.bind(window);
  window.fetch = (...args) =>
    readDeviceState().isAirplaneMode
      ? Promise.reject(new TypeError('Network request failed'))
      : nativeFetch(...args);
}

/** Follows the browser's network state and enforces the dev panel's airplane mode. */
export function createConnectivity(firestore: Firestore): Connectivity {
  const listeners = new Set<(isOnline: boolean) => void>();
  let isOnline = true;

  function applyNetworkState() {
    if (isOnline === readIsOnline()) return;
    isOnline = !isOnline;
    // The browser's offline emulation leaves Firestore's open stream connected.
    void (isOnline ? enableNetwork(firestore) : disableNetwork(firestore));
    listeners.forEach((listener) => listener(isOnline));
  }

  failFetchInAirplaneMode();
  applyNetworkState();
  for (const eventName of ['online', 'offline', 'storage']) {
    window.addEventListener(eventName, applyNetworkState);
  }

  return {
    onChange(listener) {
      listeners.add(listener);
      listener(isOnline);
      return () => listeners.delete(listener);
    },
  };
}
