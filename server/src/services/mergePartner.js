import { isDeepStrictEqual } from 'node:util';
import { isInKorea } from '@jemok/domain/coordinates.js';
import { WEEKDAYS } from '@jemok/domain/openingHours.js';
import { findRegionCodeByAddress } from './addressRegion.js';
import { getPartnerFieldValue, PARTNER_FIELDS } from './partnerFields.js';

export const EMPTY_PARTNER = {
  externalId: null,
  type: null,
  name: '',
  address: '',
  region: null,
  lat: null,
  lng: null,
  phone: null,
  departments: [],
  acceptsAutoInsurance: false,
  inpatient: false,
  outpatient: false,
  hours: '',
  weeklyHours: null,
};

function findCoordinateProblem({ lat, lng }) {
  if (lat === null && lng === null) return null;
  if (lat === null) return { field: 'lat', code: 'COORDINATE_MISSING' };
  if (lng === null) return { field: 'lng', code: 'COORDINATE_MISSING' };
  if (isInKorea({ lat, lng })) return null;
  const isSwapped = isInKorea({ lat: lng, lng: lat });
  const code = isSwapped ? 'COORDINATES_SWAPPED' : 'COORDINATES_OUTSIDE_KOREA';
  return { field: 'lat', code, value: `${lat}, ${lng}` };
}

/** A province agrees with each of its districts, whose codes start with its own. */
function findRegionConflict({ region, address }) {
  const addressRegion = findRegionCodeByAddress(address);
  if (!addressRegion || region.startsWith(addressRegion) || addressRegion.startsWith(region)) {
    return null;
  }
  return { field: 'region', code: 'REGION_CONFLICT', region, addressRegion };
}

/** Without stored hours to supply them, the weekdays that `values` lacks would become closed. */
function findPartialWeekProblem(basePartner, values) {
  const missingWeekdays = WEEKDAYS.filter((weekday) => !(weekday in values));
  const setsHours = WEEKDAYS.some((weekday) => values[weekday]);
  if (basePartner.weeklyHours || !setsHours || missingWeekdays.length === 0) return null;
  return { field: 'weeklyHours', code: 'PARTIAL_WEEK', missingWeekdays };
}

function listProblems(partner, basePartner, values) {
  const hasMoved = ['address', 'region'].some((field) => partner[field] !== basePartner[field]);
  return [
    !partner.type && { field: 'type', code: 'REQUIRED' },
    !partner.name && { field: 'name', code: 'REQUIRED' },
    !partner.region && { field: 'address', code: 'REGION_REQUIRED', value: partner.address },
    hasMoved && findRegionConflict(partner),
    findCoordinateProblem(partner),
    findPartialWeekProblem(basePartner, values),
  ].filter(Boolean);
}

/**
 * Applies parsed `values` to `basePartner`, which supplies every field that `values` lacks, and
 * checks the rules that span fields.
 */
export function mergePartner(basePartner, values) {
  const getValue = (field) =>
    field in values ? values[field] : getPartnerFieldValue(basePartner, field);
  const pickValues = (fields) =>
    Object.fromEntries(fields.map((field) => [field, getValue(field)]));

  const partner = pickValues(PARTNER_FIELDS.filter((field) => !WEEKDAYS.includes(field)));
  partner.region ??= findRegionCodeByAddress(partner.address);
  partner.weeklyHours = WEEKDAYS.some(getValue) ? pickValues(WEEKDAYS) : null;
  return { partner, problems: listProblems(partner, basePartner, values) };
}

/** @returns {{ field: string, before: unknown, after: unknown }[]} */
export function listPartnerChanges(storedPartner, partner) {
  return PARTNER_FIELDS.map((field) => ({
    field,
    before: getPartnerFieldValue(storedPartner, field),
    after: getPartnerFieldValue(partner, field),
  })).filter(({ before, after }) => !isDeepStrictEqual(before, after));
}
