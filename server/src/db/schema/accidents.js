import { ACCIDENT_ROLES, EMPLOYMENT_TYPES } from '@jemok/domain/accident.js';
import {
  boolean,
  date,
  index,
  pgEnum,
  pgTable,
  primaryKey,
  smallint,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { instant, money } from '../columns.js';
import { userReference } from './users.js';

export const accidentRole = pgEnum('accident_role', ACCIDENT_ROLES);
export const employmentType = pgEnum('employment_type', EMPLOYMENT_TYPES);

export const accidents = pgTable(
  'accidents',
  {
    id: uuid().primaryKey(),
    userId: userReference(),
    date: date().notNull(),
    role: accidentRole().notNull(),
    faultPct: smallint().notNull(),
    insurerName: text().notNull(),
    claimNo: text(),
    description: text().notNull(),
    offerAmount: money(),
    paidTreatmentAmount: money(),
    excludedDeductions: text().array().notNull(),
    isSampled: boolean().notNull().default(false),
    createdAt: instant().notNull(),
    updatedAt: instant().notNull(),
  },
  (table) => [index('accidents_user_id_index').on(table.userId)],
);

export function accidentReference() {
  return uuid()
    .notNull()
    .references(() => accidents.id, { onDelete: 'cascade' });
}

export const injuries = pgTable('injuries', {
  accidentId: accidentReference().primaryKey(),
  grade: smallint(),
  hospitalDays: smallint().notNull(),
  outpatientVisits: smallint().notNull(),
  futureVisits: smallint().notNull(),
  futureCostPerVisit: money().notNull(),
  daysOff: smallint().notNull(),
  monthlyIncome: money().notNull(),
  employment: employmentType().notNull(),
});

// Tombstones: a replayed create must not bring a deleted accident back.
export const deletedAccidents = pgTable(
  'deleted_accidents',
  { userId: userReference(), id: uuid().notNull() },
  (table) => [primaryKey({ columns: [table.userId, table.id] })],
);
