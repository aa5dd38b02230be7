import { parsePhoneNumberFromString } from 'libphonenumber-js';
import { z } from 'zod';
import { createRequiredTextSchema } from './fieldSchemas.js';
import { MAX_EMAIL_LENGTH, MAX_PHONE_LENGTH } from './limits.js';

const KOREAN_MOBILE_PATTERN = /^\+82(10\d{8}|1[16-9]\d{7,8})$/;

function parsePhone(text) {
  // Contact apps wrap a copied number in invisible direction marks.
  const visibleText = text.normalize('NFKC').replace(/[\u200B-\u200F\u202A-\u202E]/g, '');
  return parsePhoneNumberFromString(visibleText.trim(), { defaultCountry: 'KR', extract: false });
}

/** Returns the E.164 form of a phone number as people type it, or null when it is invalid. */
export function normalizePhone(text) {
  const phoneNumber = parsePhone(text);
  return phoneNumber?.isValid() ? phoneNumber.number : null;
}

/** Formats a Korean number nationally and any other internationally; unparsable text is kept. */
export function formatPhone(phone) {
  const phoneNumber = parsePhone(phone);
  if (!phoneNumber?.isValid()) return phone;
  return phoneNumber.country === 'KR'
    ? phoneNumber.formatNational()
    : phoneNumber.formatInternational();
}

/** Any reachable number; the output is E.164. */
export const phoneSchema = createRequiredTextSchema(MAX_PHONE_LENGTH)
  .refine((text) => normalizePhone(text) !== null, { error: 'INVALID_PHONE', abort: true })
  .overwrite((text) => normalizePhone(text) ?? text);

/** A number that can receive a sign-in code; the output is E.164. */
export const mobilePhoneSchema = phoneSchema.refine(
  (phone) => KOREAN_MOBILE_PATTERN.test(phone),
  'NOT_KOREAN_MOBILE',
);

export const emailSchema = createRequiredTextSchema(MAX_EMAIL_LENGTH)
  .normalize('NFKC')
  .toLowerCase()
  .refine((text) => z.regexes.email.test(text), 'INVALID_EMAIL');
