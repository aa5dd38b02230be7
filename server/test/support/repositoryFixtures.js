import { randomUUID } from 'node:crypto';
import { ACCIDENT_DEFAULTS } from '@jemok/domain/accident.js';
import { calculateEstimate } from '@jemok/domain/estimate.js';
import { beforeEach, describe } from 'vitest';
import { createMemoryRepositories } from '../../dev/fakeBackend/repositories/index.js';
import { createToken } from '../../src/tokens.js';
import { buildAccident, buildInjury, buildRequest } from './factories.js';
import { useServer } from './useServer.js';

export const NOW = new Date('2027-01-11T00:00:00Z');
export const LATER = new Date('2027-02-10T00:00:00Z');

/** Runs `defineTests(repositories)` on both implementations, each empty before every test. */
export function describeContract(defineTests) {
  const server = useServer();
  describe.each([
    ['PostgreSQL', () => server.repositories],
    ['in memory', createMemoryRepositories],
  ])('%s', (name, getRepositories) => {
    const repositories = {};
    beforeEach(() => {
      Object.assign(repositories, getRepositories());
    });
    defineTests(repositories);
  });
}

export function insertUser({ users }, authId = `${randomUUID()}@example.com`) {
  return users.insert({
    id: randomUUID(),
    authId,
    phone: null,
    email: authId,
    name: null,
    contactPhone: null,
    locationConsent: false,
    healthDataConsentAt: NOW,
    createdAt: NOW,
  });
}

export async function insertAccident(repositories, overrides = {}) {
  return repositories.accidents.insert({
    ...ACCIDENT_DEFAULTS,
    ...buildAccident(),
    id: randomUUID(),
    userId: overrides.userId ?? (await insertUser(repositories)).id,
    createdAt: NOW,
    updatedAt: NOW,
    ...overrides,
  });
}

export async function insertEstimate({ estimates, rateTables }, accident) {
  const inputs = { injury: buildInjury(), faultPct: accident.faultPct };
  const rateTable = await rateTables.findCurrent();
  return estimates.insert({
    id: randomUUID(),
    accidentId: accident.id,
    ...calculateEstimate({ ...inputs, rateTable }),
    inputs,
    rateTableVersion: rateTable.version,
    computedAt: NOW,
  });
}

export async function insertShare(repositories, accident, overrides) {
  return repositories.shares.insert({
    id: randomUUID(),
    accidentId: accident.id,
    estimateId: (await insertEstimate(repositories, accident)).id,
    message: '',
    token: createToken(),
    status: 'active',
    consentAt: NOW,
    viewedAt: null,
    createdAt: NOW,
    expiresAt: LATER,
    ...overrides,
  });
}

export function insertRequest({ serviceRequests }, accident, overrides) {
  return serviceRequests.insert({
    ...buildRequest({ consentAt: NOW }),
    id: randomUUID(),
    userId: accident.userId,
    accidentId: accident.id,
    partnerId: null,
    status: 'pending',
    scheduledAt: null,
    partnerNote: null,
    createdAt: NOW,
    updatedAt: NOW,
    ...overrides,
  });
}
