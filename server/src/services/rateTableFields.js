import { createRequiredTextSchema } from '@jemok/domain/fieldSchemas.js';
import { GRADES, MAX_MONTHLY_INCOME, MAX_NOTE_LENGTH } from '@jemok/domain/limits.js';
import { formatNumber, parseWon } from '@jemok/domain/money.js';
import { parseFields } from './parseFields.js';

export const MAX_VERSION_LENGTH = 30;
/** A missing or extra digit changes a value about tenfold, and a usual revision far less. */
const LARGE_CHANGE_FACTOR = 3;
const MAX_NUMBER_LENGTH = 30;
const VERSION_PATTERN = /^[a-z0-9][a-z0-9._-]*$/i;
const RATE_PATTERN = /^[01]?(?:\.\d{1,4})?$/;

/** One field per grade, from grade 1. */
export const CONSOLATION_FIELDS = GRADES.map((grade) => `consolation${grade}`);
export const GENERAL_RATE_FIELDS = [
  'minMonthlyIncome',
  'lostIncomeRate',
  'dailyAllowance',
  'perVisitAllowance',
];
export const RATE_FIELDS = [...GENERAL_RATE_FIELDS, ...CONSOLATION_FIELDS];

// The lower bounds catch an amount typed in units of 10,000 won.
function createAmountSchema(min, max) {
  return createRequiredTextSchema(MAX_NUMBER_LENGTH)
    .transform(parseWon)
    .refine(Number.isInteger, 'INVALID_AMOUNT')
    .refine((amount) => amount >= min && amount <= max, {
      error: 'AMOUNT_OUT_OF_RANGE',
      params: { min, max },
    });
}

function isRate(text) {
  return RATE_PATTERN.test(text) && Number(text) > 0 && Number(text) <= 1;
}

const allowanceSchema = createAmountSchema(1000, 1_000_000);
const consolationSchema = createAmountSchema(10_000, 100_000_000);

const RATE_TABLE_SCHEMAS = {
  version: createRequiredTextSchema(MAX_VERSION_LENGTH)
    .normalize('NFKC')
    .regex(VERSION_PATTERN, 'INVALID_VERSION'),
  source: createRequiredTextSchema(MAX_NOTE_LENGTH),
  lostIncomeRate: createRequiredTextSchema(MAX_NUMBER_LENGTH)
    .normalize('NFKC')
    .refine(isRate, 'INVALID_RATE')
    .transform((text) => String(Number(text))),
  minMonthlyIncome: createAmountSchema(100_000, MAX_MONTHLY_INCOME),
  dailyAllowance: allowanceSchema,
  perVisitAllowance: allowanceSchema,
  ...Object.fromEntries(CONSOLATION_FIELDS.map((field) => [field, consolationSchema])),
};

export const RATE_TABLE_FIELDS = [...Object.keys(RATE_TABLE_SCHEMAS), 'isLargeChangeConfirmed'];

function listRisingAmounts(consolationByGrade) {
  return CONSOLATION_FIELDS.flatMap((field, index) =>
    consolationByGrade[index] > consolationByGrade[index - 1]
      ? [{ field, code: 'AMOUNT_RISES', previousGrade: index }]
      : [],
  );
}

/** Parses the text of RATE_TABLE_FIELDS. `rateTable` is valid only without problems. */
export function parseRateTable(texts) {
  const { values, problems } = parseFields(RATE_TABLE_SCHEMAS, texts);
  const consolationByGrade = CONSOLATION_FIELDS.map((field) => values[field]);
  const otherEntries = Object.entries(values).filter(
    ([field]) => !CONSOLATION_FIELDS.includes(field),
  );
  return {
    rateTable: { ...Object.fromEntries(otherEntries), consolationByGrade },
    problems: [...problems, ...listRisingAmounts(consolationByGrade)],
  };
}

/** Returns one of RATE_FIELDS as a number. */
export function getRateFieldValue(rateTable, field) {
  return (
    rateTable.consolationByGrade[CONSOLATION_FIELDS.indexOf(field)] ?? Number(rateTable[field])
  );
}

/** Returns a problem for each value that is LARGE_CHANGE_FACTOR times above or below the current. */
export function listLargeChanges(currentTable, rateTable) {
  return RATE_FIELDS.flatMap((field) => {
    const currentValue = getRateFieldValue(currentTable, field);
    const ratio = getRateFieldValue(rateTable, field) / currentValue;
    const isLarge = ratio >= LARGE_CHANGE_FACTOR || ratio <= 1 / LARGE_CHANGE_FACTOR;
    return isLarge ? [{ field, code: 'LARGE_CHANGE', currentValue }] : [];
  });
}

/** Returns the text of each of RATE_FIELDS, as parseRateTable reads it. */
export function formatRateFields(rateTable) {
  return Object.fromEntries(
    RATE_FIELDS.map((field) => [field, formatNumber(getRateFieldValue(rateTable, field))]),
  );
}
