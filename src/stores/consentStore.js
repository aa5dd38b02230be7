import { createStore } from 'zustand/vanilla';

function selectHasConsent({ user, isLocationWithdrawalPending }) {
  return Boolean(user?.locationConsent) && !isLocationWithdrawalPending;
}

/**
 * The two conditions for reading the location. `hasConsent` follows `userValues`, so it ends at
 * sign-out. `permission` is the system's last answer, and null until it has been read.
 */
export function createConsentStore(userValues) {
  const store = createStore(() => ({
    hasConsent: selectHasConsent(userValues.store.getState()),
    permission: null,
  }));
  userValues.store.subscribe((values) => {
    const hasConsent = selectHasConsent(values);
    if (hasConsent !== store.getState().hasConsent) store.setState({ hasConsent });
  });
  return store;
}

export function selectCanReadLocation({ hasConsent, permission }) {
  return hasConsent && permission === 'granted';
}
