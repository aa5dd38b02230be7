import { addToDate, getKoreaDate } from '../../domain/koreaTime.js';
import {
  buildAccident,
  buildInjury,
  buildRequest,
  buildShare,
} from '../../server/test/support/factories.js';

// Captured at import, so that seeding also works while the app's fetch is offline.
const { fetch } = globalThis;

export const DEFAULT_INJURY = buildInjury({ futureVisits: 10, futureCostPerVisit: 50_000 });

/**
 * Creates a signed-in account on the fake backend or the end-to-end server, with functions that
 * store its records through the API, as another phone would.
 */
export async function createAccount(backend, { email = 'user@example.com', ...profile } = {}) {
  const session = await backend.createSession({ email }, profile);

  async function callApi(method, path, body) {
    const response = await fetch(backend.url + path, {
      method,
      headers: { Authorization: `Bearer ${session.token}`, 'Content-Type': 'application/json' },
      body: JSON.stringify(body),
    });
    const text = await response.text();
    if (!response.ok) throw new Error(`${method} ${path} returned ${response.status}: ${text}`);
    return text ? JSON.parse(text) : null;
  }

  /** @param fields Accident fields. `injury`, when given, overrides DEFAULT_INJURY. */
  async function createAccident({ injury, ...fields } = {}) {
    const date = addToDate(getKoreaDate(), { days: -21 });
    const body = buildAccident({ date, insurerName: '삼성화재', ...fields });
    const accident = await callApi('POST', '/accidents', body);
    if (!injury) return accident;
    const injuryPath = `/accidents/${accident.id}/injury`;
    return {
      ...accident,
      injury: await callApi('PUT', injuryPath, { ...DEFAULT_INJURY, ...injury }),
    };
  }

  async function createEstimatedAccident(fields) {
    const accident = await createAccident({ injury: {}, ...fields });
    const latestEstimate = await callApi('POST', `/accidents/${accident.id}/estimates`, {});
    return { ...accident, latestEstimate };
  }

  function createShare(estimatedAccident, fields) {
    const body = buildShare({ estimateId: estimatedAccident.latestEstimate.id, ...fields });
    return callApi('POST', `/accidents/${estimatedAccident.id}/share`, body);
  }

  function createRequest(accident, { details, ...fields }) {
    const body = buildRequest({
      ...fields,
      accidentId: accident.id,
      details: { accidentDate: accident.date, ...details },
    });
    return callApi('POST', '/requests', body);
  }

  return {
    ...session,
    backend,
    callApi,
    createAccident,
    createEstimatedAccident,
    createShare,
    createRequest,
    listAccidents: async () => (await callApi('GET', '/accidents')).accidents,
    listRequests: async () => (await callApi('GET', '/requests')).requests,
  };
}
