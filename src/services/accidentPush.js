import { ACCIDENT_FIELDS } from '../../domain/accident';
import { isRefusal } from './apiError';

function pickFields(accident, fields) {
  return Object.fromEntries(fields.map((field) => [field, accident[field]]));
}

async function sendChanges({ api, localAccidents, accident, rateTableVersion }) {
  const { id, injury, sync } = accident;
  const params = { path: { id } };

  if (sync.creation !== 'confirmed') {
    localAccidents.markCreation(id, 'sent');
    await api.post('/accidents', { body: { id, ...pickFields(accident, ACCIDENT_FIELDS) } });
    localAccidents.markCreation(id, 'confirmed');
  }
  // A replayed create keeps the values of the first attempt, so later edits always follow here.
  if (sync.pendingFields.length > 0) {
    await api.patch('/accidents/{id}', { params, body: pickFields(accident, sync.pendingFields) });
  }
  if (sync.isInjuryPending) {
    await api.put('/accidents/{id}/injury', { params, body: injury });
  }
  if (sync.isEstimateRequested && injury?.grade) {
    const body = { rateTableVersion };
    localAccidents.adoptEstimate(id, await api.post('/accidents/{id}/estimates', { params, body }));
  }
  localAccidents.markPushed(id, sync.revision);
}

/** Sends one draft. A refusal is recorded on the draft; any other failure rejects. */
export async function pushAccident({ api, localAccidents, accident, rateTableVersion }) {
  try {
    await sendChanges({ api, localAccidents, accident, rateTableVersion });
  } catch (error) {
    if (!isRefusal(error)) throw error;
    // The server had this accident and deleted it. The next pull removes a confirmed accident.
    if (error.status === 404) localAccidents.markCreation(accident.id, 'confirmed');
    localAccidents.markRefused(accident.id, error.code);
  }
}
