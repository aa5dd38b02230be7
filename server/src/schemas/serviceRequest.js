import { z } from '@hono/zod-openapi';
import { REQUEST_STATUSES } from '@jemok/domain/requestStatus.js';
import { DETAILS_SCHEMAS, listShareableFields, REQUEST_TYPES } from '@jemok/domain/sharedFields.js';
import { consentAtSchema, idSchema, instantSchema } from './common.js';
import { partnerResponseSchema } from './partner.js';

function createBodySchema(type) {
  return z.object({
    id: idSchema.optional(),
    accidentId: idSchema,
    // The operator assigns the partner of any other request that names none.
    partnerId: type === 'hospitalBooking' ? idSchema : idSchema.nullish(),
    type: z.literal(type),
    details: DETAILS_SCHEMAS[type],
    sharedFields: z.array(z.enum(listShareableFields(type), 'UNKNOWN_FIELD')),
    consentAt: consentAtSchema,
  });
}

function listsEveryDetailOnce({ details, sharedFields }) {
  return sharedFields.toSorted().join() === Object.keys(details).sort().join();
}

export const requestBodySchema = z
  .discriminatedUnion('type', REQUEST_TYPES.map(createBodySchema))
  .refine(listsEveryDetailOnce, { path: ['sharedFields'], error: 'DETAILS_MISMATCH' });

export const requestResponseSchema = z
  .strictObject({
    id: idSchema,
    userId: idSchema,
    accidentId: idSchema,
    partnerId: idSchema.nullable(),
    partner: partnerResponseSchema
      .pick({ id: true, name: true, phone: true, address: true })
      .nullable(),
    type: z.enum(REQUEST_TYPES),
    details: z.record(z.string(), z.union([z.string(), z.number()])),
    sharedFields: z.array(z.string()),
    consentAt: instantSchema,
    status: z.enum(REQUEST_STATUSES),
    scheduledAt: instantSchema.nullable(),
    partnerNote: z.string().nullable(),
    createdAt: instantSchema,
    updatedAt: instantSchema,
  })
  .openapi('ServiceRequest');
