import { NETWORK_ERROR } from './apiError';

const TOKEN_KEY = 'sessionToken';

/** Starts and ends sessions, and keeps the phone's data with the one user who owns it. */
export function createSessionService({
  api,
  secureStore,
  sessionStore,
  connectionStore,
  userValues,
  wipeUserData,
}) {
  async function endSession({ isExpired }) {
    sessionStore.setState({ status: 'signedOut', token: null, isExpired });
    await secureStore.deleteItem(TOKEN_KEY);
  }

  async function wipeSession() {
    wipeUserData();
    await endSession({ isExpired: false });
  }

  async function restoreSession() {
    // An unreadable keychain entry only requires a new sign-in.
    const token = await secureStore.getItem(TOKEN_KEY).catch(() => null);
    const hasUser = userValues.getValue('user') !== null;
    // The iOS keychain survives a reinstall, so a token counts only together with its user.
    if (token && hasUser) sessionStore.setState({ status: 'signedIn', token });
    else await endSession({ isExpired: hasUser });
  }

  /** @param {{ phone?: string, email?: string, code: string, healthDataConsent: boolean }} body */
  async function signIn(body) {
    const { token, user } = await api.post('/auth/verify', { body });
    if (userValues.getValue('user')?.id !== user.id) wipeUserData();
    userValues.setValue('user', user);
    await secureStore.setItem(TOKEN_KEY, token);
    sessionStore.setState({ status: 'signedIn', token, isExpired: false });
  }

  async function signOut() {
    // Signing out must work offline. If the call fails, the token is still erased from the phone.
    api.post('/auth/sign-out').catch(() => {});
    await wipeSession();
  }

  async function deleteAccount() {
    // If the response is lost, the next call gets a 401, and expireSession finishes the wipe.
    if (connectionStore.getState().isConnected) userValues.setValue('isDeletionRequested', true);
    try {
      await api.delete('/me');
    } catch (error) {
      if (error.code !== NETWORK_ERROR) userValues.setValue('isDeletionRequested', null);
      throw error;
    }
    await wipeSession();
  }

  /** Handles a 401. Local data stays, hidden, until somebody signs in. */
  async function expireSession() {
    if (userValues.getValue('isDeletionRequested')) wipeUserData();
    await endSession({ isExpired: true });
  }

  return { restoreSession, signIn, signOut, deleteAccount, expireSession };
}
