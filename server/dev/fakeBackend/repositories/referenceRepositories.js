import { randomUUID } from 'node:crypto';
import { SIMILAR_CASE_DAY_RADIUS } from '@jemok/domain/limits.js';
import { matchesSearchQuery } from '@jemok/domain/text.js';
import { calculateDistanceMeters } from '../../haversine.js';
import { compareBy } from './store.js';

export function createRateTableRepository({ rateTables }) {
  return {
    findCurrent: async () => rateTables.rows.toSorted(compareBy((row) => -row.publishedAt))[0],
    findByVersion: async (version) => rateTables.findLast({ version }),
    insert: async (rateTable) => rateTables.insert(rateTable, [{ version: rateTable.version }]),
  };
}

export function createCaseSampleRepository({ caseSamples }) {
  function listBand({ grade, days }) {
    return caseSamples
      .filter({ grade })
      .filter(({ hospitalDays }) => Math.abs(hospitalDays - days) <= SIMILAR_CASE_DAY_RADIUS);
  }

  return {
    async insertMany(samples) {
      for (const sample of samples) caseSamples.insert({ id: randomUUID(), ...sample });
    },

    async countTotals(band) {
      const counts = new Map();
      for (const { total } of listBand(band)) counts.set(total, (counts.get(total) ?? 0) + 1);
      return [...counts]
        .map(([total, count]) => ({ total, count }))
        .sort(compareBy(({ total }) => total));
    },

    listClosest: async (band, { visits, limit }) =>
      listBand(band)
        .sort(
          compareBy(
            ({ hospitalDays }) => Math.abs(hospitalDays - band.days),
            ({ outpatientVisits }) => Math.abs(outpatientVisits - visits),
            ({ id }) => id,
          ),
        )
        .slice(0, limit)
        .map(({ id, createdMonth, ...sample }) => sample),
  };
}

export function createPartnerRepository({ partners }) {
  function listMatches({ type, inpatient, outpatient, searchQuery = '' }) {
    return partners.filter(
      (partner) =>
        partner.type === type &&
        partner.isActive &&
        (type !== 'hospital' || partner.acceptsAutoInsurance) &&
        (!inpatient || partner.inpatient) &&
        (!outpatient || partner.outpatient) &&
        matchesSearchQuery([partner.name, ...partner.departments].join('|'), searchQuery),
    );
  }

  function getPage(matches, getSortKey, { limit, offset }) {
    return matches.sort(compareBy(getSortKey, ({ id }) => id)).slice(offset, offset + limit);
  }

  function insertPartner(partner) {
    const { externalId } = partner;
    return partners.insert({ id: randomUUID(), ...partner }, externalId ? [{ externalId }] : []);
  }

  return {
    findById: async (id) => partners.findLast({ id }),
    insertMany: async (newPartners) => newPartners.map(insertPartner).filter(Boolean),

    async listByRegion(region, filter, page) {
      const matches = listMatches(filter).filter((partner) => partner.region.startsWith(region));
      return getPage(matches, ({ name }) => name, page);
    },

    async listNearest(origin, filter, page) {
      const matches = listMatches(filter)
        .filter(({ lat }) => lat !== null)
        .map((partner) => ({
          ...partner,
          distanceMeters: calculateDistanceMeters(origin, partner),
        }));
      return getPage(matches, ({ distanceMeters }) => distanceMeters, page);
    },
  };
}
