import { randomInt, randomUUID } from 'node:crypto';
import {
  buildAccident,
  buildInjury,
  buildRequest,
  buildShare,
  createAccident,
  createEstimate,
  createRequest,
  createShare,
} from '../factories.js';

const ACCIDENT = buildAccident({
  claimNo: '2026-0302-17',
  description: '신호 대기 중 후방 추돌',
  offerAmount: 900_000,
  paidTreatmentAmount: 300_000,
  excludedDeductions: [],
});
const NEAREST_HOSPITALS = { type: 'hospital', lat: 37.556, lng: 126.923 };

/** Wraps `prepareCall(client, server)`, which gets a new user's client, and adds that user's token. */
export function withUser(prepareCall = () => ({})) {
  return async (server) => {
    const client = await server.signIn();
    const call = await prepareCall(client, server);
    return { ...call, headers: { Authorization: `Bearer ${client.token}` } };
  };
}

/** Creates an accident with one of each of its records, and returns its link. */
export async function createClaim(client) {
  const share = await createShare(client);
  await createRequest(client, { accidentId: share.accidentId });
  return share;
}

function withClaim(buildCall = () => ({})) {
  return withUser(async (client) => buildCall(await createClaim(client)));
}

function withQuery(query) {
  return withUser(() => ({ query }));
}

function withRequestBody(type, details) {
  return withUser(async (client, server) => {
    const [partner] = await server.seedPartners([type === 'hospitalBooking' ? {} : { type }]);
    const { id: accidentId } = await createAccident(client);
    const fields = { id: randomUUID(), accidentId, partnerId: partner.id, type, details };
    return { json: buildRequest(fields) };
  });
}

export const API_CALLS = {
  'GET /health': () => ({}),
  'POST /auth/request e-mail': () => ({ json: { email: `${randomUUID()}@example.com` } }),
  'POST /auth/request phone': () => ({ json: { phone: `010${randomInt(2e7, 1e8)}` } }),
  'POST /auth/verify': async (server) => {
    const email = `${randomUUID()}@example.com`;
    await server.anonymous.post('/auth/request', { email });
    return { json: { email, code: await server.getLatestCode(email), healthDataConsent: true } };
  },
  'POST /auth/sign-out': withUser(),
  'GET /me': withUser(),
  'PATCH /me': withUser(() => ({
    json: { name: '김하늘', contactPhone: '010-1234-5678', locationConsent: true },
  })),
  'DELETE /me': withClaim(),
  'GET /rate-tables/current': withUser(),

  'GET /accidents': withClaim(),
  'POST /accidents': withUser(() => ({ json: { id: randomUUID(), ...ACCIDENT } })),
  'PATCH /accidents/:id': withClaim(({ accidentId: id }) => ({ params: { id }, json: ACCIDENT })),
  'DELETE /accidents/:id': withClaim(({ accidentId: id }) => ({ params: { id } })),
  'PUT /accidents/:id/injury': withUser(async (client) => ({
    params: { id: (await createAccident(client)).id },
    json: buildInjury(),
  })),
  'POST /accidents/:id/estimates': withUser(async (client) => {
    const { id } = await createAccident(client);
    await client.put(`/accidents/${id}/injury`, buildInjury());
    return { params: { id }, json: { rateTableVersion: '2026-01' } };
  }),
  'GET /cases': withQuery({ grade: 12, days: 3, visits: 10, total: 1_500_000 }),

  'POST /accidents/:id/share': withUser(async (client) => {
    const { id: estimateId, accidentId } = await createEstimate(client);
    return { params: { id: accidentId }, json: buildShare({ id: randomUUID(), estimateId }) };
  }),
  'GET /accidents/:id/shares': withClaim(({ accidentId: id }) => ({ params: { id } })),
  'DELETE /share/:id': withClaim(({ id }) => ({ params: { id } })),
  'GET /r/:token': withClaim(({ path }) => ({ params: { token: path.replace('/r/', '') } })),

  'GET /partners nearest': withQuery({ ...NEAREST_HOSPITALS, limit: 50, offset: 0 }),
  'GET /partners nearest, filtered': withQuery({
    ...NEAREST_HOSPITALS,
    inpatient: true,
    outpatient: true,
    searchQuery: '정형외과',
  }),
  'GET /partners by province': withQuery({ type: 'hospital', region: '11', searchQuery: '의원' }),
  'GET /partners/:id': withUser(async (client, server) => {
    const [{ id }] = await server.seedPartners([{}]);
    return { params: { id } };
  }),

  'GET /requests': withClaim(),
  'POST /requests booking': withRequestBody('hospitalBooking', { injuryGrade: 12 }),
  'POST /requests repair': withRequestBody('repair', { damageNotes: '뒤 범퍼' }),
  'POST /requests adjuster': withRequestBody('adjuster', { note: '상담', region: '11440' }),
  'POST /requests/:id/cancel': withUser(async (client) => ({
    params: { id: (await createRequest(client)).id },
  })),
};
