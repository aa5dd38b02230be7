import { z } from '@hono/zod-openapi';
import { accidentSchema, injurySchema } from '@jemok/domain/accident.js';
import { allowNull, idSchema, instantSchema } from './common.js';
import { estimateResponseSchema } from './estimate.js';

export const injuryResponseSchema = z
  .strictObject({ accidentId: idSchema, ...injurySchema.shape })
  .openapi('Injury');

export const accidentResponseSchema = z
  .strictObject({
    id: idSchema,
    userId: idSchema,
    ...accidentSchema.required().shape,
    createdAt: instantSchema,
    updatedAt: instantSchema,
    injury: allowNull(injuryResponseSchema),
    latestEstimate: allowNull(estimateResponseSchema),
    sharedAt: instantSchema.nullable().describe('When its newest unrevoked link was created.'),
  })
  .openapi('Accident');
