/**
 * A local accident is the API's Accident plus `sync`, which records what the server still lacks.
 * @typedef {object} SyncState
 * @property {number} revision Incremented by every local edit.
 * @property {'unsent' | 'sent' | 'confirmed'} creation A 'sent' create may have been committed.
 * @property {string[]} pendingFields Accident fields edited since the last complete push.
 * @property {boolean} isInjuryPending
 * @property {boolean} isEstimateRequested
 * @property {string | null} errorCode Why the server refused the last push.
 */
import { ACCIDENT_DEFAULTS } from '../../domain/accident';

const NO_PENDING_CHANGES = {
  pendingFields: [],
  isInjuryPending: false,
  isEstimateRequested: false,
  errorCode: null,
};

export function isDraft({ sync }) {
  return (
    sync.creation !== 'confirmed' ||
    sync.pendingFields.length > 0 ||
    sync.isInjuryPending ||
    sync.isEstimateRequested
  );
}

/** True once an estimate is saved, or waits to be saved by the next sync. */
export function hasEstimate({ latestEstimate, sync }) {
  return latestEstimate !== null || sync.isEstimateRequested;
}

/** `userValues` entries whose key ends with `:<accident id>` are deleted with that accident. */
export function createLocalAccidents({ table, userValues, createId }) {
  function updateAccident(id, changes, syncChanges) {
    const accident = table.getValue(id);
    // The accident can be deleted while a form or a push still refers to it.
    if (!accident) return;
    table.setValue(id, { ...accident, ...changes, sync: { ...accident.sync, ...syncChanges } });
  }

  function editAccident(id, changes, syncChanges) {
    const revision = table.getValue(id)?.sync.revision + 1;
    updateAccident(id, changes, { ...syncChanges, revision, errorCode: null });
  }

  function createAccident(fields) {
    const id = createId();
    table.setValue(id, {
      ...ACCIDENT_DEFAULTS,
      ...fields,
      id,
      createdAt: new Date().toISOString(),
      injury: null,
      latestEstimate: null,
      sharedAt: null,
      sync: { ...NO_PENDING_CHANGES, revision: 0, creation: 'unsent' },
    });
    return id;
  }

  function saveFields(id, fields) {
    const accident = table.getValue(id);
    if (!accident) return;
    const changedFields = Object.keys(fields).filter((field) => fields[field] !== accident[field]);
    const pendingFields = [...new Set([...accident.sync.pendingFields, ...changedFields])];
    editAccident(id, fields, { pendingFields });
  }

  function deleteAccidents(ids) {
    table.deleteValues(ids);
    userValues.deleteValues(
      userValues.listKeys().filter((key) => ids.some((id) => key.endsWith(`:${id}`))),
    );
  }

  /** Clears the pending changes, unless the accident was edited after `revision` was read. */
  function markPushed(id, revision) {
    if (table.getValue(id)?.sync.revision === revision) updateAccident(id, {}, NO_PENDING_CHANGES);
  }

  /** Adopts the server's list, keeping drafts. Returns the accidents that were deleted remotely. */
  function mergeServerAccidents(serverAccidents) {
    const serverIds = new Set(serverAccidents.map(({ id }) => id));
    const deletedAccidents = table
      .listValues()
      .filter(({ id, sync }) => sync.creation === 'confirmed' && !serverIds.has(id));
    deleteAccidents(deletedAccidents.map(({ id }) => id));

    const draftIds = new Set(
      table
        .listValues()
        .filter(isDraft)
        .map(({ id }) => id),
    );
    const sync = { ...NO_PENDING_CHANGES, revision: 0, creation: 'confirmed' };
    const entries = serverAccidents
      .filter(({ id }) => !draftIds.has(id))
      .map((accident) => [accident.id, { ...accident, sync }]);
    table.setValues(Object.fromEntries(entries));
    return deletedAccidents;
  }

  return {
    store: table.store,
    findAccident: table.getValue,
    listDrafts: () => table.listValues().filter(isDraft),
    createAccident,
    saveFields,
    saveInjury: (id, injury) => editAccident(id, { injury }, { isInjuryPending: true }),
    requestEstimate: (id) => editAccident(id, {}, { isEstimateRequested: true }),
    deleteAccidents,
    markCreation: (id, creation) => updateAccident(id, {}, { creation }),
    markRefused: (id, errorCode) => updateAccident(id, {}, { errorCode }),
    markPushed,
    adoptEstimate: (id, latestEstimate) => updateAccident(id, { latestEstimate }),
    mergeServerAccidents,
  };
}
