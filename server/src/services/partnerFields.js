// Parses a partner's fields from text. The partner form and the file import share these schemas.
import { createTextSchema } from '@jemok/domain/fieldSchemas.js';
import { MAX_NOTE_LENGTH, MAX_PHONE_LENGTH } from '@jemok/domain/limits.js';
import { WEEKDAYS } from '@jemok/domain/openingHours.js';
import { findRegion } from '@jemok/domain/regionLookup.js';
import { findRegionCodeByName } from './addressRegion.js';

const MAX_FIELD_LENGTH = 300;

const TYPES_BY_NAME = createLookup([
  ['hospital', ['hospital', '병원']],
  ['adjuster', ['adjuster', 'loss adjuster', '손해사정사']],
  ['repair', ['repair', 'repair shop', '정비소']],
  ['rental', ['rental', 'rental desk', '렌터카', '렌터카 업체']],
]);
const BOOLEANS_BY_NAME = createLookup([
  [true, ['y', 'yes', 'true', 't', 'o', '○', '1', '예']],
  [false, ['n', 'no', 'false', 'f', 'x', '×', '0', '아니오', '아니요', '']],
]);
const CLOSED_DAY_NAMES = ['', '-', 'closed', '휴무', '휴진'];
const ALL_DAY_NAMES = ['24시간', '24 시간', '24h', '24 hours'];

const DAY_HOURS_PATTERN = /^(\d{1,2}:[0-5]\d) ?[-~–—∼] ?(\d{1,2}:[0-5]\d)$/;
const DECIMAL_PATTERN = /^[+-]?\d+(?:[.,]\d+)?(?:e[+-]?\d{1,2})?$/;
const PHONE_PATTERN = /^[+(]?\d[\d ().~–-]{5,}\d$/;
// What a spreadsheet leaves of a long number, and of a phone number's leading zero.
const SCIENTIFIC_NOTATION_PATTERN = /^\d(?:[.,]\d+)?e\+\d+$/i;
const MISSING_ZERO_PATTERN = /^(?:2\d{7}|[1-9]\d{8,9})$/;

function createLookup(entries) {
  return new Map(entries.flatMap(([value, names]) => names.map((name) => [name, value])));
}

/** Pasted text brings tabs, no-break spaces and line breaks; each run becomes one space. */
function createLineSchema(maxLength = MAX_FIELD_LENGTH) {
  return createTextSchema(maxLength).overwrite((text) => text.replace(/\s+/g, ' '));
}

function createMultilineSchema() {
  return createTextSchema(MAX_NOTE_LENGTH).overwrite((text) => text.replace(/[^\S\n]+/g, ' '));
}

/** `parse` receives width- and case-folded text, and returns undefined to report `errorCode`. */
function createParsedSchema(errorCode, parse) {
  return createLineSchema()
    .transform((text) => parse(text.normalize('NFKC').toLowerCase()))
    .refine((value) => value !== undefined, errorCode);
}

function parseRegion(text) {
  if (text === '') return null;
  // A spreadsheet may format a code as a number: 26,140 or 26140.0.
  const code = text.replace(/[.,]0{1,2}$|[., ]/g, '');
  return findRegion(code)?.code ?? findRegionCodeByName(text);
}

function parseCoordinate(text) {
  if (text === '') return null;
  return DECIMAL_PATTERN.test(text) ? Number(text.replace(',', '.')) : undefined;
}

function parseDayHours(text) {
  if (CLOSED_DAY_NAMES.includes(text)) return null;
  if (ALL_DAY_NAMES.includes(text)) return { open: '00:00', close: '24:00' };
  const match = DAY_HOURS_PATTERN.exec(text);
  if (!match) return undefined;
  const [open, close] = match.slice(1).map((time) => time.padStart('HH:mm'.length, '0'));
  // 00:00-00:00 stays refused: people write it both for all day and for closed.
  if (close === '00:00' && open > close && open < '24:00') return { open, close: '24:00' };
  return open < close && close <= '24:00' ? { open, close } : undefined;
}

function splitDepartments(text) {
  const names = text.split(/[,;|\n]/).map((name) => name.trim());
  return [...new Set(names.filter(Boolean))];
}

const booleanSchema = createParsedSchema('INVALID_BOOLEAN', (text) => BOOLEANS_BY_NAME.get(text));
const coordinateSchema = createParsedSchema('INVALID_COORDINATE', parseCoordinate);
const dayHoursSchema = createParsedSchema('INVALID_HOURS', parseDayHours);

/** In the order of the template's columns. A null `region` means "derive it from the address". */
export const PARTNER_FIELD_SCHEMAS = {
  externalId: createLineSchema()
    .refine((text) => !SCIENTIFIC_NOTATION_PATTERN.test(text), 'SPREADSHEET_NUMBER')
    .transform((text) => text || null),
  type: createParsedSchema('INVALID_TYPE', (text) => TYPES_BY_NAME.get(text)),
  name: createLineSchema().min(1, 'REQUIRED'),
  address: createLineSchema(),
  region: createParsedSchema('UNKNOWN_REGION', parseRegion),
  lat: coordinateSchema,
  lng: coordinateSchema,
  // Stored as written: public files hold local and nationwide numbers that have no E.164 form.
  phone: createLineSchema(MAX_PHONE_LENGTH)
    .normalize('NFKC')
    .refine(
      (text) => !MISSING_ZERO_PATTERN.test(text) && !SCIENTIFIC_NOTATION_PATTERN.test(text),
      'SPREADSHEET_NUMBER',
    )
    .refine((text) => text === '' || PHONE_PATTERN.test(text), 'INVALID_PHONE')
    .transform((text) => text || null),
  departments: createMultilineSchema().transform(splitDepartments),
  acceptsAutoInsurance: booleanSchema,
  inpatient: booleanSchema,
  outpatient: booleanSchema,
  hours: createMultilineSchema(),
  ...Object.fromEntries(WEEKDAYS.map((weekday) => [weekday, dayHoursSchema])),
};

export const PARTNER_FIELDS = Object.keys(PARTNER_FIELD_SCHEMAS);

/** Returns the value that parsing `field` gives for `partner`: weekdays are fields of their own. */
export function getPartnerFieldValue(partner, field) {
  return WEEKDAYS.includes(field) ? (partner.weeklyHours?.[field] ?? null) : partner[field];
}

/** The inverse of PARTNER_FIELD_SCHEMAS. */
export function formatPartnerFieldValue(value) {
  if (value === null) return '';
  if (typeof value === 'boolean') return value ? 'Y' : 'N';
  if (Array.isArray(value)) return value.join(', ');
  if (typeof value === 'object') return `${value.open}-${value.close}`;
  return String(value);
}

export function formatPartnerFields(partner) {
  return Object.fromEntries(
    PARTNER_FIELDS.map((field) => [
      field,
      formatPartnerFieldValue(getPartnerFieldValue(partner, field)),
    ]),
  );
}
