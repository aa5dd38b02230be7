import { z } from '@hono/zod-openapi';
import { emailSchema, mobilePhoneSchema } from '@jemok/domain/contact.js';
import { signInCodeSchema } from '@jemok/domain/user.js';
import { idSchema, instantSchema } from './common.js';

export const userResponseSchema = z
  .strictObject({
    id: idSchema,
    authId: z.string(),
    phone: z.string().nullable(),
    email: z.string().nullable(),
    name: z.string().nullable(),
    contactPhone: z.string().nullable(),
    locationConsent: z.boolean(),
    healthDataConsentAt: instantSchema,
    createdAt: instantSchema,
  })
  .openapi('User');

export const contactBodySchema = z
  .object({ phone: mobilePhoneSchema.optional(), email: emailSchema.optional() })
  .refine(({ phone, email }) => (phone === undefined) !== (email === undefined), {
    path: ['email'],
    error: 'PHONE_OR_EMAIL_REQUIRED',
  });

export const verifyBodySchema = contactBodySchema.safeExtend({
  code: signInCodeSchema,
  healthDataConsent: z.boolean('INVALID').optional(),
});
