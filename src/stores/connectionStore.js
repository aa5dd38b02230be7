import { createStore } from 'zustand/vanilla';

/** `isConnected` is the phone's report. `isServerReachable` is whether the last call got an answer. */
export function createConnectionStore() {
  return createStore(() => ({ isConnected: true, isServerReachable: true }));
}

export function selectIsOnline({ isConnected, isServerReachable }) {
  return isConnected && isServerReachable;
}
