import { getProvinceCode } from '@jemok/domain/regionLookup.js';
import { normalizeSearchText } from '@jemok/domain/text.js';
import { and, count, eq, isNotNull, sql } from 'drizzle-orm';
import { partners } from '../db/schema/partners.js';
import { EARTH_RADIUS_METERS, getBoundingBox } from '../geometry.js';
import { getFirstRow, omitColumns } from './queryHelpers.js';

export const partnerColumns = omitColumns(partners, ['searchSuffixes']);

const position = sql`point(${partners.lng}, ${partners.lat})`;
// Code point order, which is 가나다 order for Hangul whatever the database's locale.
export const nameOrder = sql`${partners.name} collate "C"`;

/** A quoted tsquery term, in which no character is an operator. */
function toPrefixTerm(word) {
  return `'${word.replace(/['\\]/g, '$&$&')}':*`;
}

/** Every word must occur in the name or a department. */
export function matchesSearchQuery(searchQuery) {
  const words = searchQuery.split(/\s+/).map(normalizeSearchText).filter(Boolean);
  if (words.length === 0) return undefined;
  return sql`${partners.searchSuffixes} @@ ${words.map(toPrefixTerm).join(' & ')}::tsquery`;
}

function matchesFilter({ type, inpatient, outpatient, searchQuery = '' }) {
  return and(
    eq(partners.type, type),
    partners.isActive,
    type === 'hospital' ? partners.acceptsAutoInsurance : undefined,
    inpatient ? partners.inpatient : undefined,
    outpatient ? partners.outpatient : undefined,
    matchesSearchQuery(searchQuery),
  );
}

export function isInRegion(region) {
  const isProvince = getProvinceCode(region) === region;
  return isProvince ? sql`left(${partners.region}, 2) = ${region}` : eq(partners.region, region);
}

function isInBox({ minLat, maxLat, minLng, maxLng }) {
  return sql`${position} <@ box(point(${minLng}, ${minLat}), point(${maxLng}, ${maxLat}))`;
}

function getHaversineDistance({ lat, lng }) {
  return sql`${2 * EARTH_RADIUS_METERS}::float8 * asin(sqrt(
    sin(radians(${partners.lat} - ${lat}) / 2) ^ 2 +
    cos(radians(${lat})) * cos(radians(${partners.lat})) *
    sin(radians(${partners.lng} - ${lng}) / 2) ^ 2
  ))`;
}

/**
 * A `filter` is `{ type, inpatient?, outpatient?, searchQuery? }`, and matches only the partners
 * that the app may list. A `page` is `{ limit, offset }`.
 */
export function createPartnerRepository(database) {
  const findByIdQuery = database
    .select(partnerColumns)
    .from(partners)
    .where(eq(partners.id, sql.placeholder('id')))
    .prepare('find_partner');

  /**
   * Returns a radius that holds the nearest `partnerCount` matches, or null when there are fewer.
   * The index orders by planar distance in degrees, which is not the true order; but any
   * `partnerCount` matches bound the radius.
   */
  async function findSearchRadius(origin, filter, partnerCount) {
    const candidates = database
      .select({ distance: getHaversineDistance(origin).as('distance') })
      .from(partners)
      .where(and(matchesFilter(filter), isNotNull(partners.lat)))
      .orderBy(sql`${position} <-> point(${origin.lng}, ${origin.lat})`)
      .limit(partnerCount)
      .as('candidates');
    const [{ radius, candidateCount }] = await database
      .select({ radius: sql`max(distance)`, candidateCount: count() })
      .from(candidates);
    return candidateCount === partnerCount ? radius : null;
  }

  return {
    findById: (id) => getFirstRow(findByIdQuery.execute({ id })),

    /** Skips a partner whose externalId exists, and returns the inserted ones. */
    insertMany: (newPartners) =>
      database.insert(partners).values(newPartners).onConflictDoNothing().returning(partnerColumns),

    listByRegion: (region, filter, { limit, offset }) =>
      database
        .select(partnerColumns)
        .from(partners)
        .where(and(matchesFilter(filter), isInRegion(region)))
        .orderBy(nameOrder, partners.id)
        .limit(limit)
        .offset(offset),

    async listNearest(origin, filter, { limit, offset }) {
      const radius = await findSearchRadius(origin, filter, offset + limit);
      const isCandidate =
        radius === null ? isNotNull(partners.lat) : isInBox(getBoundingBox(origin, radius));
      return database
        .select({ ...partnerColumns, distanceMeters: getHaversineDistance(origin).as('distance') })
        .from(partners)
        .where(and(matchesFilter(filter), isCandidate))
        .orderBy(sql`distance`, partners.id)
        .limit(limit)
        .offset(offset);
    },
  };
}
