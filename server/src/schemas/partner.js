import { z } from '@hono/zod-openapi';
import { KOREA_BOUNDS } from '@jemok/domain/coordinates.js';
import { createEnumSchema, createTextSchema } from '@jemok/domain/fieldSchemas.js';
import { MAX_SEARCH_QUERY_LENGTH } from '@jemok/domain/limits.js';
import { WEEKDAYS } from '@jemok/domain/openingHours.js';
import { regionCodeSchema } from '@jemok/domain/regionLookup.js';
import { PARTNER_TYPES } from '@jemok/domain/sharedFields.js';
import {
  countSchema,
  createQueryIntegerSchema,
  fromQueryNumber,
  idSchema,
  queryBooleanSchema,
} from './common.js';

const DEFAULT_PAGE_SIZE = 50;
const MAX_PAGE_SIZE = 100;
const MAX_OFFSET = 30_000;

function createDegreesSchema(min, max) {
  return fromQueryNumber(z.number('INVALID').min(min, 'OUT_OF_RANGE').max(max, 'OUT_OF_RANGE'));
}

function hasOneSearchArea({ lat, lng, region }) {
  const coordinateCount = [lat, lng].filter((degrees) => degrees !== undefined).length;
  return coordinateCount === (region === undefined ? 2 : 0);
}

export const partnersQuerySchema = z
  .object({
    type: createEnumSchema(PARTNER_TYPES),
    lat: createDegreesSchema(KOREA_BOUNDS.minLat, KOREA_BOUNDS.maxLat).optional(),
    lng: createDegreesSchema(KOREA_BOUNDS.minLng, KOREA_BOUNDS.maxLng).optional(),
    region: regionCodeSchema.optional(),
    inpatient: queryBooleanSchema.optional(),
    outpatient: queryBooleanSchema.optional(),
    searchQuery: createTextSchema(MAX_SEARCH_QUERY_LENGTH).optional(),
    limit: createQueryIntegerSchema(1, MAX_PAGE_SIZE).default(DEFAULT_PAGE_SIZE),
    offset: createQueryIntegerSchema(0, MAX_OFFSET).default(0),
  })
  .refine(hasOneSearchArea, { path: ['region'], error: 'COORDINATES_OR_REGION_REQUIRED' });

const dayHoursSchema = z.strictObject({ open: z.string(), close: z.string() }).nullable();

export const partnerResponseSchema = z
  .strictObject({
    id: idSchema,
    externalId: z.string().nullable(),
    type: z.enum(PARTNER_TYPES),
    name: z.string(),
    address: z.string(),
    region: z.string().describe('A province or district code.'),
    lat: z.number().nullable(),
    lng: z.number().nullable(),
    phone: z.string().nullable(),
    departments: z.array(z.string()),
    acceptsAutoInsurance: z.boolean(),
    inpatient: z.boolean(),
    outpatient: z.boolean(),
    hours: z.string().describe('Free text, for lunch breaks and holidays.'),
    weeklyHours: z
      .strictObject(Object.fromEntries(WEEKDAYS.map((weekday) => [weekday, dayHoursSchema])))
      .nullable()
      .describe('Null when unknown. A day is null when closed.'),
    isActive: z.boolean(),
    distanceMeters: countSchema.optional().describe('Present when coordinates were sent.'),
  })
  .openapi('Partner');
