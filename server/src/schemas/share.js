import { z } from '@hono/zod-openapi';
import { SHARE_STATUSES, shareMessageSchema } from '@jemok/domain/settlementRequest.js';
import { consentAtSchema, idSchema, instantSchema } from './common.js';
import { estimateResponseSchema, rateTableResponseSchema } from './estimate.js';

export const shareBodySchema = z.object({
  id: idSchema.optional(),
  estimateId: idSchema,
  message: shareMessageSchema,
  consentAt: consentAtSchema,
});

export const shareResponseSchema = z
  .strictObject({
    id: idSchema,
    accidentId: idSchema,
    estimateId: idSchema,
    message: z.string(),
    url: z.url(),
    status: z.enum(SHARE_STATUSES),
    viewedAt: instantSchema.nullable(),
    createdAt: instantSchema,
    expiresAt: instantSchema,
    snapshot: z.strictObject({
      estimate: estimateResponseSchema,
      rateTable: rateTableResponseSchema,
    }),
  })
  .openapi('SettlementRequest');
