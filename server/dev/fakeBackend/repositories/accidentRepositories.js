import { compareBy } from './store.js';

/** Cascades as the foreign keys do. */
export function deleteAccidents(store, condition) {
  const { injuries, estimates, shares, serviceRequests, sampledAccidents } = store;
  for (const { id } of store.accidents.delete(condition)) {
    for (const table of [injuries, estimates, shares, serviceRequests, sampledAccidents]) {
      table.delete({ accidentId: id });
    }
  }
}

export function createAccidentRepository(store) {
  function joinRecords(accident) {
    if (!accident) return null;
    const accidentId = accident.id;
    return {
      ...accident,
      injury: store.injuries.findLast({ accidentId }),
      latestEstimate: store.estimates.findLast({ accidentId }),
      sharedAt: store.shares.findLast({ accidentId, status: 'active' })?.createdAt ?? null,
    };
  }

  const findById = async (userId, id) => joinRecords(store.accidents.findLast({ userId, id }));

  return {
    findById,
    countByUser: async (userId) => store.accidents.filter({ userId }).length,
    insert: async (accident) =>
      joinRecords(store.accidents.insert(accident, [{ id: accident.id }])),
    isDeleted: async (userId, id) => store.deletedAccidents.findLast({ userId, id }) !== null,

    listByUser: async (userId) =>
      store.accidents
        .filter({ userId })
        .sort(
          compareBy(
            ({ date }) => -Date.parse(date),
            ({ createdAt }) => -createdAt,
            ({ id }) => id,
          ),
        )
        .map(joinRecords),

    async update(userId, id, changes) {
      store.accidents.update({ userId, id }, changes);
      return findById(userId, id);
    },

    async saveInjury(injury) {
      store.injuries.delete({ accidentId: injury.accidentId });
      return store.injuries.insert(injury);
    },

    markSampled: async (accidentId) =>
      store.sampledAccidents.insert({ accidentId }, [{ accidentId }]) !== null,

    async delete(userId, id) {
      deleteAccidents(store, { userId, id });
      store.deletedAccidents.insert({ userId, id });
    },
  };
}

export function createEstimateRepository({ estimates }) {
  return {
    findById: async (accidentId, id) => estimates.findLast({ accidentId, id }),
    insert: async (estimate) => estimates.insert(estimate),
  };
}

export function createShareRepository({ shares, accidents, estimates, rateTables }) {
  function joinSnapshot(row) {
    if (!row) return null;
    const { consentAt, ...share } = row;
    const estimate = estimates.findLast({ id: share.estimateId });
    const rateTable = rateTables.findLast({ version: estimate.rateTableVersion });
    return { ...share, estimate, rateTable };
  }

  function revokeActive(condition, now) {
    for (const { id, expiresAt } of shares.filter(condition)) {
      if (expiresAt > now) shares.update({ id }, { status: 'revoked' });
    }
  }

  return {
    findByToken: async (token) => joinSnapshot(shares.findLast({ token })),
    insert: async (share) => joinSnapshot(shares.insert(share, [{ id: share.id }])),
    revokeById: async (id, now) => revokeActive({ id }, now),
    revokeByAccident: async (accidentId, now) => revokeActive({ accidentId }, now),
    markViewed: async (id, viewedAt) => shares.update({ id, viewedAt: null }, { viewedAt }),

    async listByAccident(userId, accidentId) {
      if (!accidents.findLast({ userId, id: accidentId })) return null;
      return shares.filter({ accidentId }).reverse().map(joinSnapshot);
    },

    async findById(userId, id) {
      const share = shares.findLast({ id });
      return joinSnapshot(accidents.findLast({ userId, id: share?.accidentId }) && share);
    },
  };
}

export function createServiceRequestRepository({ serviceRequests, partners }) {
  function joinPartner(request) {
    if (!request) return null;
    const partner = partners.findLast({ id: request.partnerId });
    const { id, name, phone, address } = partner ?? {};
    return { ...request, partner: partner && { id, name, phone, address } };
  }

  const findById = async (id) => joinPartner(serviceRequests.findLast({ id }));

  return {
    findById,
    lockById: findById,
    listByUser: async (userId) => serviceRequests.filter({ userId }).reverse().map(joinPartner),

    async insert(request) {
      const { id, accidentId, type } = request;
      const duplicateConditions = [{ id }, { accidentId, type, status: 'pending' }];
      return joinPartner(serviceRequests.insert(request, duplicateConditions));
    },

    async update(id, changes) {
      serviceRequests.update({ id }, changes);
      return findById(id);
    },
  };
}
