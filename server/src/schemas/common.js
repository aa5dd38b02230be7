import { z } from '@hono/zod-openapi';
import { createIntegerSchema } from '@jemok/domain/fieldSchemas.js';
import { STATUS_BY_ERROR_CODE } from '../errors.js';

export const idSchema = z.guid('INVALID').toLowerCase();
export const idParamsSchema = z.object({ id: idSchema });
export const instantSchema = z.iso.datetime();
export const countSchema = z.int().nonnegative();
export const wonSchema = z.int().nonnegative();

/** The time comes from the phone's clock, so only an impossible one is refused. */
export const consentAtSchema = z.iso
  .datetime({ offset: true, error: 'INVALID' })
  .startsWith('20', 'OUT_OF_RANGE')
  .transform((text) => new Date(text));

/** Unlike `.nullable()`, keeps a named schema as a plain reference in the OpenAPI document. */
export function allowNull(schema) {
  return z.union([schema, z.null()]);
}

/** Reads a query parameter as a number. z.coerce.number() would read an empty one as 0. */
export function fromQueryNumber(numberSchema) {
  const parse = (text) => (/^-?\d+(\.\d+)?$/.test(text) ? Number(text) : text);
  return z.preprocess(parse, numberSchema);
}

export function createQueryIntegerSchema(min, max) {
  return fromQueryNumber(createIntegerSchema(min, max));
}

export const queryBooleanSchema = z.preprocess(
  (text) => (text === 'true' || text === 'false' ? text === 'true' : text),
  z.boolean('INVALID'),
);

export const errorResponseSchema = z
  .strictObject({
    error: z.strictObject({
      code: z.enum(Object.keys(STATUS_BY_ERROR_CODE)),
      message: z.string(),
      fields: z.record(z.string(), z.string()),
    }),
  })
  .openapi('ErrorResponse');
