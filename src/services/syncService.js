import { createStore } from 'zustand/vanilla';
import { pushAccident } from './accidentPush';
import { ApiError, NETWORK_ERROR } from './apiError';
import { getBackoffDelayMs } from './backoff';

/** Pushes drafts and pulls the server's records, one operation at a time. */
export function createSyncService({ api, localAccidents, userValues, connectionStore }) {
  const store = createStore(() => ({ error: null }));
  let queue = Promise.resolve();
  let waitingSync = null;
  let retryTimer = null;
  let failureCount = 0;
  let isRunning = false;

  function enqueueOperation(operation) {
    const result = queue.then(operation);
    queue = result.catch(() => {});
    return result;
  }

  function pushDraft(accident) {
    const rateTableVersion = userValues.getValue('rateTable')?.version;
    return pushAccident({ api, localAccidents, accident, rateTableVersion });
  }

  /** Returns the first server error. One failing draft does not hold back the others. */
  async function pushDrafts() {
    let serverError = null;
    for (const accident of localAccidents.listDrafts()) {
      try {
        await pushDraft(accident);
      } catch (error) {
        if (error.status !== 500) throw error;
        serverError ??= error;
      }
    }
    return serverError;
  }

  async function pullAccidents() {
    const { accidents } = await api.get('/accidents');
    const deletedDates = localAccidents.mergeServerAccidents(accidents).map(({ date }) => date);
    userValues.setValues({
      hasPulledAccidents: true,
      deletedAccidentDates: [
        ...(userValues.getValue('deletedAccidentDates') ?? []),
        ...deletedDates,
      ],
    });
  }

  async function exchangeRecords() {
    if (!connectionStore.getState().isConnected) {
      throw new ApiError({ code: NETWORK_ERROR, message: 'sync skipped: isConnected is false' });
    }
    // Rates come first, so that a requested estimate is saved with the table that is on screen.
    userValues.setValue('rateTable', await api.get('/rate-tables/current'));
    const serverError = await pushDrafts();
    await pullAccidents();
    userValues.setValues({ user: await api.get('/me'), isDeletionRequested: null });
    if (serverError) throw serverError;
  }

  function scheduleRetry(error) {
    const delayMs = Math.max(
      getBackoffDelayMs(failureCount),
      (error.retryAfterSeconds ?? 0) * 1000,
    );
    failureCount += 1;
    retryTimer = setTimeout(syncRecords, delayMs);
  }

  async function runSync() {
    waitingSync = null;
    if (!isRunning) return;
    clearTimeout(retryTimer);
    try {
      await exchangeRecords();
      failureCount = 0;
      store.setState({ error: null });
    } catch (error) {
      if (!isRunning) return;
      store.setState({ error });
      scheduleRetry(error);
    }
  }

  /** Resolves after a sync that started after this call. A failure goes to `store` and is retried. */
  function syncRecords() {
    waitingSync ??= enqueueOperation(runSync);
    return waitingSync;
  }

  /** Resolves to the accident once the server has all of it, and rejects otherwise. */
  function syncAccident(id) {
    return enqueueOperation(async () => {
      const draft = localAccidents.listDrafts().find((accident) => accident.id === id);
      if (draft) await pushDraft(draft);

      const accident = localAccidents.findAccident(id);
      const errorCode = accident ? accident.sync.errorCode : 'NOT_FOUND';
      if (errorCode)
        throw new ApiError({ code: errorCode, message: `accident ${id} is not synced` });
      return accident;
    });
  }

  /** Needs the network unless the accident has never been sent. */
  function deleteAccident(id) {
    return enqueueOperation(async () => {
      if (localAccidents.findAccident(id)?.sync.creation !== 'unsent') {
        await api.delete('/accidents/{id}', { params: { path: { id } } }).catch((error) => {
          if (error.code !== 'NOT_FOUND') throw error;
        });
      }
      localAccidents.deleteAccidents([id]);
    });
  }

  function startSync() {
    isRunning = true;
    syncRecords();
  }

  function stopSync() {
    isRunning = false;
    failureCount = 0;
    clearTimeout(retryTimer);
    store.setState({ error: null });
  }

  return { store, startSync, stopSync, syncRecords, syncAccident, deleteAccident };
}
