import { z } from 'zod';
import { phoneSchema } from './contact.js';
import { createRequiredTextSchema } from './fieldSchemas.js';
import { MAX_NAME_LENGTH, SIGN_IN_CODE_LENGTH } from './limits.js';

export const nameSchema = createRequiredTextSchema(MAX_NAME_LENGTH);

export const signInCodeSchema = z
  .string('REQUIRED')
  .regex(new RegExp(`^\\d{${SIGN_IN_CODE_LENGTH}}$`), 'INVALID');

/** The fields that a user may change. */
export const profileSchema = z.object({
  name: nameSchema.nullable(),
  contactPhone: phoneSchema.nullable(),
  locationConsent: z.boolean('INVALID'),
});
