import { PARTNER_FIELDS } from '../partnerFields.js';
import { ImportFileError, quoteCell } from './fileRules.js';

const INPATIENT_INSTITUTION_TYPES = [
  '상급종합',
  '종합병원',
  '병원',
  '요양병원',
  '정신병원',
  '한방병원',
];

function normalizeColumnName(name) {
  return name
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]/gu, '');
}

function indexByColumnName(entries) {
  return new Map(entries.map(([name, field]) => [normalizeColumnName(name), field]));
}

const FIELDS_BY_COLUMN_NAME = {
  template: indexByColumnName(PARTNER_FIELDS.map((field) => [field, field])),
  hira: indexByColumnName([
    ['암호화요양기호', 'externalId'],
    ['요양기관명', 'name'],
    ['종별코드명', 'institutionType'],
    ['주소', 'address'],
    ['전화번호', 'phone'],
    ['좌표(X)', 'lng'],
    ['좌표(Y)', 'lat'],
    ['x좌표', 'lng'],
    ['y좌표', 'lat'],
  ]),
};

function listFields(format, cells) {
  return cells.map((cell) => FIELDS_BY_COLUMN_NAME[format].get(normalizeColumnName(cell)));
}

/** Returns 'template' or 'hira' when `cells` is that format's header row, else undefined. */
export function detectFormat(cells) {
  return Object.keys(FIELDS_BY_COLUMN_NAME).find((format) =>
    listFields(format, cells).includes('externalId'),
  );
}

/** @returns {{ format, fields, ignoredColumns }} `fields[i]` is undefined for an unused column. */
export function parseHeader(cells) {
  const format = detectFormat(cells);
  const fields = listFields(format, cells);
  const duplicateIndex = fields.findIndex((field, index) => field && fields.indexOf(field) < index);
  if (duplicateIndex !== -1) {
    throw new ImportFileError({ code: 'DUPLICATE_COLUMN', column: cells[duplicateIndex] });
  }
  // An unknown template column is probably a typing error; most of HIRA's are unused by design.
  const ignoredColumns =
    format === 'template' ? cells.filter((cell, index) => cell && !fields[index]) : [];
  return { format, fields, ignoredColumns: ignoredColumns.map(quoteCell) };
}

function omitEmptyValues(values) {
  const hasCoordinate = Boolean(values.lat ?? values.lng);
  // Half of a position stays, so that it is refused instead of paired with the stored half.
  const isKept = ([field, value]) => value || (hasCoordinate && ['lat', 'lng'].includes(field));
  return Object.fromEntries(Object.entries(values).filter(isKept));
}

/** Applies what is particular to HIRA's file to a mapped row. */
export function adaptHiraRow(row, { institutionType = '', acceptsAutoInsurance }) {
  return {
    ...row,
    // An empty cell means that HIRA lacks the value, which an operator may have supplied.
    values: omitEmptyValues(row.values),
    // Its region codes are its own, so a new address decides the region.
    isRegionFromAddress: true,
    defaults: {
      type: 'hospital',
      acceptsAutoInsurance,
      inpatient: INPATIENT_INSTITUTION_TYPES.includes(institutionType.normalize('NFC')),
      outpatient: true,
    },
    // It holds fragments such as "---02-". Such a number is skipped, and the hospital is not.
    problems: row.problems.filter(({ field }) => field !== 'phone'),
  };
}
