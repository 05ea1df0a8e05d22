import NetInfo from '@react-native-community/netinfo';
import type { Connectivity } from '../services/ports';

// On iOS the reachability probe polls a third-party URL, and its result is not used here.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const connectivity: Connectivity = {
  // An unknown state (null) counts as online, so that requests are attempted.
  onChange: (listener) =>
    NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
};
