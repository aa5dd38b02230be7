import { z } from '@hono/zod-openapi';
import { injurySchema } from '@jemok/domain/accident.js';
import { MAX_GRADE } from '@jemok/domain/limits.js';
import { countSchema, idSchema, instantSchema, wonSchema } from './common.js';

export const rateTableResponseSchema = z
  .strictObject({
    version: z.string(),
    consolationByGrade: z.array(wonSchema).length(MAX_GRADE),
    lostIncomeRate: z.string().describe('A decimal, such as "0.85".'),
    dailyAllowance: wonSchema,
    perVisitAllowance: wonSchema,
    minMonthlyIncome: wonSchema,
    source: z.string(),
    publishedAt: instantSchema,
  })
  .openapi('RateTable');

export const estimateResponseSchema = z
  .strictObject({
    id: idSchema,
    accidentId: idSchema,
    consolation: wonSchema,
    lostIncome: wonSchema,
    otherDamages: wonSchema,
    futureTreatment: wonSchema,
    faultDeduction: wonSchema,
    consolationDeduction: wonSchema,
    roundingDeduction: z.int(),
    total: wonSchema,
    inputs: z.strictObject({ injury: z.strictObject(injurySchema.shape), faultPct: countSchema }),
    rateTableVersion: z.string(),
    computedAt: instantSchema,
  })
  .openapi('Estimate');
