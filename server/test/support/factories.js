import { addToDate, getKoreaDate } from '@jemok/domain/koreaTime.js';

export function buildAccident(overrides) {
  return {
    date: '2026-03-02',
    role: 'driver',
    faultPct: 20,
    insurerName: '한빛손해보험',
    ...overrides,
  };
}

export function buildInjury(overrides) {
  return {
    grade: 12,
    hospitalDays: 5,
    outpatientVisits: 10,
    futureVisits: 0,
    futureCostPerVisit: 0,
    daysOff: 20,
    monthlyIncome: 3_600_000,
    employment: 'employed',
    ...overrides,
  };
}

function buildTypeDetails(type) {
  if (type === 'adjuster') return { contactTime: 'morning' };
  if (type === 'hospitalBooking') {
    const preferredDate = addToDate(getKoreaDate(), { days: 1 });
    return { careType: 'outpatient', preferredDate, timeSlot: '10:00' };
  }
  return { vehicleModel: '아반떼', plateNumber: '12가3456', pickupArea: '합정동' };
}

/** The body of POST /requests. `details` adds to the type's required fields. */
export function buildRequest({ type = 'repair', details, ...overrides }) {
  const allDetails = {
    name: '김하늘',
    phone: '+821012345678',
    accidentDate: '2026-03-02',
    ...buildTypeDetails(type),
    ...details,
  };
  return {
    type,
    details: allDetails,
    sharedFields: Object.keys(allDetails),
    consentAt: new Date().toISOString(),
    ...overrides,
  };
}

export function buildShare(overrides) {
  return { message: '검토 부탁드립니다.', consentAt: new Date().toISOString(), ...overrides };
}

// The functions below create records through the API, as the signed-in `client`.

function getSuccessBody({ status, body }) {
  if (status >= 300) throw new Error(`Test setup failed: ${status} ${JSON.stringify(body)}`);
  return body;
}

export async function createAccident(client, overrides) {
  return getSuccessBody(await client.post('/accidents', buildAccident(overrides)));
}

/** Saves an injury and an estimate, on a new accident unless `accidentId` is given. */
export async function createEstimate(client, { accidentId, accident, injury } = {}) {
  const path = `/accidents/${accidentId ?? (await createAccident(client, accident)).id}`;
  getSuccessBody(await client.put(`${path}/injury`, buildInjury(injury)));
  return getSuccessBody(await client.post(`${path}/estimates`, {}));
}

/** Shares a new estimate unless `estimate` is given. `path` is the link's path on the server. */
export async function createShare(client, { estimate, ...overrides } = {}) {
  const { id: estimateId, accidentId } = estimate ?? (await createEstimate(client));
  const body = buildShare({ estimateId, ...overrides });
  const share = getSuccessBody(await client.post(`/accidents/${accidentId}/share`, body));
  return { ...share, path: new URL(share.url).pathname };
}

/** Creates a request, on a new accident unless `accidentId` is given. */
export async function createRequest(client, overrides = {}) {
  const accidentId = overrides.accidentId ?? (await createAccident(client)).id;
  return getSuccessBody(await client.post('/requests', buildRequest({ ...overrides, accidentId })));
}
