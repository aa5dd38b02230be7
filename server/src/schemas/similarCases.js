import { z } from '@hono/zod-openapi';
import { gradeSchema } from '@jemok/domain/accident.js';
import { MAX_DAYS, MAX_VISITS } from '@jemok/domain/limits.js';
import {
  allowNull,
  countSchema,
  createQueryIntegerSchema,
  fromQueryNumber,
  wonSchema,
} from './common.js';

export const casesQuerySchema = z.object({
  grade: fromQueryNumber(gradeSchema),
  days: createQueryIntegerSchema(0, MAX_DAYS),
  visits: createQueryIntegerSchema(0, MAX_VISITS).optional(),
  total: createQueryIntegerSchema(0, Number.MAX_SAFE_INTEGER).optional(),
});

const summarySchema = z
  .strictObject({
    median: wonSchema,
    min: wonSchema,
    max: wonSchema,
    lowerQuartile: wonSchema,
    upperQuartile: wonSchema,
    histogram: z
      .array(z.strictObject({ from: wonSchema, to: wonSchema, count: countSchema }))
      .describe('Contiguous bins from min to max, with both bounds inclusive.'),
    rank: z
      .strictObject({ lowerCount: countSchema, equalCount: countSchema })
      .nullable()
      .describe('How many samples are below and equal to the `total` parameter.'),
  })
  .openapi('CaseSummary');

const sampleSchema = z
  .strictObject({
    grade: gradeSchema,
    hospitalDays: countSchema,
    outpatientVisits: countSchema,
    total: wonSchema,
  })
  .openapi('CaseSample');

export const casesResponseSchema = z
  .strictObject({
    sampleCount: countSchema,
    summary: allowNull(summarySchema),
    samples: z.array(sampleSchema),
  })
  .openapi('SimilarCases');
