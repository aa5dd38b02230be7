// Issue messages are codes. The API returns them in `error.fields`, and the app translates them.
import { z } from 'zod';
import { countCharacters } from './text.js';

// PostgreSQL stores neither NUL nor a lone surrogate. The `u` flag lets surrogate pairs pass.
const UNSTORABLE_CHARACTER_PATTERN = /[\0\uD800-\uDFFF]/u;

function getTypeErrorCode({ input }) {
  return input === undefined || input === null || input === '' ? 'REQUIRED' : 'INVALID';
}

export function createIntegerSchema(min, max) {
  return z
    .number({ error: getTypeErrorCode })
    .min(min, 'OUT_OF_RANGE')
    .max(max, 'OUT_OF_RANGE')
    .int('INVALID');
}

export function createEnumSchema(values) {
  return z.enum(values, { error: getTypeErrorCode });
}

export function createTextSchema(maxLength) {
  return z
    .string({ error: getTypeErrorCode })
    .normalize('NFC')
    .trim()
    .refine((text) => !UNSTORABLE_CHARACTER_PATTERN.test(text), 'INVALID_CHARACTER')
    .refine((text) => countCharacters(text) <= maxLength, 'TOO_LONG')
    .meta({ maxLength });
}

export function createRequiredTextSchema(maxLength) {
  return createTextSchema(maxLength).min(1, 'REQUIRED');
}

export const dateSchema = z.iso.date({ error: getTypeErrorCode, abort: true });

export const clockTimeSchema = z.iso.time({ precision: -1, error: getTypeErrorCode });
