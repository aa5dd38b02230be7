import { addToDate, getKoreaDate } from '../../domain/koreaTime.js';

// Captured at import, so that seeding also works while the app's fetch is offline.
const { fetch } = globalThis;

export const DEFAULT_INJURY = {
  grade: 12,
  hospitalDays: 5,
  outpatientVisits: 10,
  futureVisits: 10,
  futureCostPerVisit: 50_000,
  daysOff: 20,
  monthlyIncome: 3_600_000,
  employment: 'employed',
};

function getDefaultDetails(type) {
  const vehicle = { vehicleModel: '아반떼', plateNumber: '12가3456', pickupArea: '마포구 서교동' };
  return {
    hospitalBooking: {
      careType: 'outpatient',
      preferredDate: addToDate(getKoreaDate(), { days: 2 }),
      timeSlot: '10:00',
    },
    repair: vehicle,
    rental: vehicle,
    adjuster: { contactTime: 'anytime' },
  }[type];
}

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
    const accident = await callApi('POST', '/accidents', {
      date: addToDate(getKoreaDate(), { days: -21 }),
      role: 'driver',
      faultPct: 20,
      insurerName: '삼성화재',
      ...fields,
    });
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

  function createShare(estimatedAccident, { message = '' } = {}) {
    return callApi('POST', `/accidents/${estimatedAccident.id}/share`, {
      estimateId: estimatedAccident.latestEstimate.id,
      message,
      consentAt: new Date().toISOString(),
    });
  }

  function createRequest(accident, { type, partnerId, details: detailOverrides }) {
    const details = {
      name: '김민지',
      phone: '+821012345678',
      accidentDate: accident.date,
      ...getDefaultDetails(type),
      ...detailOverrides,
    };
    return callApi('POST', '/requests', {
      accidentId: accident.id,
      partnerId,
      type,
      details,
      sharedFields: Object.keys(details),
      consentAt: new Date().toISOString(),
    });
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
