import { createStore } from 'zustand/vanilla';

/** `status` is 'restoring', 'signedOut' or 'signedIn'. `isExpired` is set when a 401 ended it. */
export function createSessionStore() {
  return createStore(() => ({ status: 'restoring', token: null, isExpired: false }));
}
