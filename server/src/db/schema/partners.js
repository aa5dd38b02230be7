import { PARTNER_TYPES } from '@jemok/domain/sharedFields.js';
import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  customType,
  doublePrecision,
  index,
  jsonb,
  pgEnum,
  pgTable,
  text,
  uuid,
} from 'drizzle-orm/pg-core';

const tsvector = customType({ dataType: () => 'tsvector' });

export const partnerType = pgEnum('partner_type', PARTNER_TYPES);

export const partners = pgTable(
  'partners',
  {
    id: uuid().primaryKey().defaultRandom(),
    externalId: text().unique('partners_external_id_unique'),
    type: partnerType().notNull(),
    name: text().notNull(),
    address: text().notNull().default(''),
    region: text().notNull(),
    lat: doublePrecision(),
    lng: doublePrecision(),
    phone: text(),
    departments: text()
      .array()
      .notNull()
      .default(sql`'{}'`),
    acceptsAutoInsurance: boolean().notNull().default(false),
    inpatient: boolean().notNull().default(false),
    outpatient: boolean().notNull().default(false),
    hours: text().notNull().default(''),
    weeklyHours: jsonb(),
    isActive: boolean().notNull().default(true),
    // Korean search words of one or two syllables are too short for a pg_trgm index. The
    // partner_search_suffixes migration defines the function.
    searchSuffixes: tsvector().generatedAlwaysAs(sql`to_search_suffixes(name, departments)`),
  },
  (table) => [
    check('partners_coordinates_check', sql`(lat is null) = (lng is null)`),
    // Hospitals far outnumber the rest, so a search for a nearby adjuster has its own index.
    index('partners_hospital_position_index')
      .using('gist', sql`point(lng, lat)`)
      .where(sql`type = 'hospital' and is_active and accepts_auto_insurance`),
    index('partners_other_position_index')
      .using('gist', sql`point(lng, lat)`)
      .where(sql`type <> 'hospital' and is_active`),
    index('partners_district_index').on(table.type, table.region, sql`name collate "C"`, table.id),
    index('partners_province_index').on(
      table.type,
      sql`left(region, 2)`,
      sql`name collate "C"`,
      table.id,
    ),
    index('partners_search_index').using('gin', table.searchSuffixes),
    // The back office lists the whole directory by name.
    index('partners_name_index').on(sql`name collate "C"`, table.id),
  ],
);
