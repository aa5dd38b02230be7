import { parseFields } from '../parseFields.js';
import { PARTNER_FIELD_SCHEMAS } from '../partnerFields.js';
import { adaptHiraRow } from './fileFormats.js';
import { quoteCell } from './fileRules.js';

// What a spreadsheet shows for a failed formula, and writes to a CSV file.
const FORMULA_ERROR_PATTERN = /^#(?:N\/A|NAME\?|(?:DIV\/0|NULL|NUM|REF|VALUE|SPILL|CALC)!)$/;

function listFormulaErrors(texts) {
  return Object.keys(PARTNER_FIELD_SCHEMAS)
    .filter((field) => FORMULA_ERROR_PATTERN.test(texts[field]))
    .map((field) => ({ field, code: 'SPREADSHEET_ERROR' }));
}

function getTextsByField(fields, cells) {
  return Object.fromEntries(
    fields.flatMap((field, index) => (field ? [[field, cells[index] ?? '']] : [])),
  );
}

/**
 * Returns a function that maps the rows of one file, in order, to
 * `{ rowNumber, values, defaults, problems }`. `values` holds only the file's columns, and
 * `defaults` what a new partner gets besides.
 */
export function createRowMapper({ format, fields }, { acceptsAutoInsurance }) {
  const firstRowNumbers = new Map();

  function listKeyProblems(externalId, rowNumber) {
    if (externalId === undefined) return [];
    if (externalId === null) return [{ field: 'externalId', code: 'REQUIRED' }];
    const firstRowNumber = firstRowNumbers.get(externalId);
    if (firstRowNumber) return [{ field: 'externalId', code: 'DUPLICATE_ROW', firstRowNumber }];
    firstRowNumbers.set(externalId, rowNumber);
    return [];
  }

  return function mapRow({ rowNumber, cells }) {
    const texts = getTextsByField(fields, cells);
    const { values, problems } = parseFields(PARTNER_FIELD_SCHEMAS, texts);
    const hasExtraCells = cells.slice(fields.length).some(Boolean);
    if (hasExtraCells) {
      return { rowNumber, values, defaults: {}, problems: [{ code: 'EXTRA_CELLS' }] };
    }
    const formulaErrors = listFormulaErrors(texts);
    if (formulaErrors.length > 0)
      return { rowNumber, values, defaults: {}, problems: formulaErrors };

    const row = {
      rowNumber,
      values,
      defaults: {},
      problems: [
        ...listKeyProblems(values.externalId, rowNumber),
        ...problems.map((problem) => ({ ...problem, value: quoteCell(texts[problem.field]) })),
      ],
    };
    if (format !== 'hira') return row;
    return adaptHiraRow(row, { institutionType: texts.institutionType, acceptsAutoInsurance });
  };
}
