import { z } from 'zod';
import {
  createEnumSchema,
  createIntegerSchema,
  createRequiredTextSchema,
  createTextSchema,
  dateSchema,
} from './fieldSchemas.js';
import { getKoreaDate } from './koreaTime.js';
import * as limits from './limits.js';

export const ACCIDENT_ROLES = ['driver', 'passenger', 'pedestrian'];
export const EMPLOYMENT_TYPES = ['employed', 'self', 'none'];

/** The grounds on which an insurer may pay less, in the order in which they apply. */
export const DEDUCTION_TYPES = [
  'minMonthlyIncome',
  'daysOffBeyondHospital',
  'dailyAllowance',
  'futureTreatment',
  'paidTreatmentOffset',
];

export const gradeSchema = createIntegerSchema(limits.MIN_GRADE, limits.MAX_GRADE);

export const accidentDateSchema = dateSchema
  .refine((date) => date <= getKoreaDate(), 'FUTURE_DATE')
  .refine((date) => date >= limits.MIN_ACCIDENT_DATE, 'DATE_TOO_EARLY');

const claimAmountSchema = createIntegerSchema(0, limits.MAX_CLAIM_AMOUNT).nullable();

/** The user-editable fields. No field has a default, so `.partial()` is a valid PATCH body. */
export const accidentSchema = z.object({
  date: accidentDateSchema,
  role: createEnumSchema(ACCIDENT_ROLES),
  faultPct: createIntegerSchema(0, limits.MAX_FAULT_PCT),
  insurerName: createRequiredTextSchema(limits.MAX_INSURER_NAME_LENGTH),
  claimNo: createTextSchema(limits.MAX_CLAIM_NO_LENGTH).nullable().optional(),
  description: createTextSchema(limits.MAX_DESCRIPTION_LENGTH).optional(),
  offerAmount: claimAmountSchema.optional(),
  paidTreatmentAmount: claimAmountSchema.optional(),
  excludedDeductions: z
    .array(createEnumSchema(DEDUCTION_TYPES))
    .max(DEDUCTION_TYPES.length, 'TOO_LONG')
    .optional(),
});

/** The values of the optional fields that a new accident omits. */
export const ACCIDENT_DEFAULTS = {
  claimNo: null,
  description: '',
  offerAmount: null,
  paidTreatmentAmount: null,
  excludedDeductions: [],
};

export const injurySchema = z.object({
  grade: gradeSchema.nullable(),
  hospitalDays: createIntegerSchema(0, limits.MAX_DAYS),
  outpatientVisits: createIntegerSchema(0, limits.MAX_VISITS),
  futureVisits: createIntegerSchema(0, limits.MAX_VISITS),
  futureCostPerVisit: createIntegerSchema(0, limits.MAX_FUTURE_COST_PER_VISIT),
  daysOff: createIntegerSchema(0, limits.MAX_DAYS),
  monthlyIncome: createIntegerSchema(0, limits.MAX_MONTHLY_INCOME),
  employment: createEnumSchema(EMPLOYMENT_TYPES),
});

export const ACCIDENT_FIELDS = Object.keys(accidentSchema.shape);
export const INJURY_FIELDS = Object.keys(injurySchema.shape);

/** False while `grade` is unknown. */
export function isMinorInjury(grade) {
  return grade >= limits.MIN_MINOR_INJURY_GRADE;
}
