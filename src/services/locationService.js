import { isInKorea, roundCoordinates } from '../../domain/coordinates';
import { selectCanReadLocation } from '../stores/consentStore';

const POSITION_TIMEOUT_MS = 8000;
const TIMED_OUT = Symbol('timed out');

function raceWithTimeout(promise, timeoutMs) {
  let timer;
  const timeout = new Promise((resolve) => {
    timer = setTimeout(() => resolve(TIMED_OUT), timeoutMs);
  });
  return Promise.race([promise, timeout]).finally(() => clearTimeout(timer));
}

/** The only caller of the location adapter. Unrounded coordinates never leave this module. */
export function createLocationService({ api, adapters, consentStore, userValues }) {
  async function refreshPermission() {
    const permission = await adapters.location.getPermission();
    consentStore.setState({ permission });
    return permission;
  }

  async function saveConsent(locationConsent) {
    const user = await api.patch('/me', { body: { locationConsent } });
    userValues.setValues({ user, isLocationWithdrawalPending: null });
  }

  /** After a failure the withdrawal stays pending, and in force on this phone, for the next call. */
  async function sendPendingWithdrawal() {
    if (!userValues.getValue('isLocationWithdrawalPending')) return;
    await saveConsent(false).catch(() => {});
  }

  /** Takes effect at once, even offline. */
  function withdrawConsent() {
    userValues.setValue('isLocationWithdrawalPending', true);
    return sendPendingWithdrawal();
  }

  /**
   * Records the consent and only then shows the system prompt, whose refusal withdraws it again.
   * A blocked permission has no prompt, so the system settings open instead.
   */
  async function grantConsent() {
    if (!consentStore.getState().hasConsent) await saveConsent(true);
    const currentPermission = await refreshPermission();
    if (currentPermission === 'granted') return;
    if (currentPermission === 'blocked') return adapters.linking.openSettings();

    const permission = await adapters.location.requestPermission();
    consentStore.setState({ permission });
    if (permission !== 'granted') await withdrawConsent();
  }

  /** Resolves to `{ position }`, or to `{ failure }`: 'denied', 'noFix', 'timeout', 'outsideKorea'. */
  async function readPosition() {
    await refreshPermission();
    if (!selectCanReadLocation(consentStore.getState())) return { failure: 'denied' };

    const position = await raceWithTimeout(adapters.location.getPosition(), POSITION_TIMEOUT_MS);
    if (position === TIMED_OUT) return { failure: 'timeout' };
    if (position === null) return { failure: 'noFix' };
    if (!isInKorea(position)) return { failure: 'outsideKorea' };
    return { position: roundCoordinates(position) };
  }

  return { refreshPermission, grantConsent, withdrawConsent, sendPendingWithdrawal, readPosition };
}
