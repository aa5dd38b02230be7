import { index, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { insertionOrder, instant, money } from '../columns.js';
import { accidentReference } from './accidents.js';
import { rateTables } from './rateTables.js';

export const estimates = pgTable(
  'estimates',
  {
    id: uuid().primaryKey(),
    sequence: insertionOrder(),
    accidentId: accidentReference(),
    consolation: money().notNull(),
    lostIncome: money().notNull(),
    otherDamages: money().notNull(),
    futureTreatment: money().notNull(),
    faultDeduction: money().notNull(),
    consolationDeduction: money().notNull(),
    roundingDeduction: money().notNull(),
    total: money().notNull(),
    inputs: jsonb().notNull(),
    rateTableVersion: text()
      .notNull()
      .references(() => rateTables.version),
    computedAt: instant().notNull(),
  },
  (table) => [index('estimates_accident_id_index').on(table.accidentId, table.sequence)],
);
