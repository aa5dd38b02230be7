import { index, integer, pgTable, primaryKey, smallint, text, uuid } from 'drizzle-orm/pg-core';
import { money } from '../columns.js';

export const caseSamples = pgTable(
  'case_samples',
  {
    id: uuid().primaryKey().defaultRandom(),
    grade: smallint().notNull(),
    hospitalDays: smallint().notNull(),
    outpatientVisits: smallint().notNull(),
    total: money().notNull(),
    createdMonth: text().notNull(),
  },
  (table) => [
    index('case_samples_closest_index').on(
      table.grade,
      table.hospitalDays,
      table.outpatientVisits,
      table.id,
      table.total,
    ),
  ],
);

// How many samples have each total, in the band around `hospitalDays`; a sample counts in seven
// bands. Totals are multiples of 1,000 won, so the rows stay few and still give exact statistics.
// Changing SIMILAR_CASE_DAY_RADIUS needs a migration that refills this table.
export const caseTotalCounts = pgTable(
  'case_total_counts',
  {
    grade: smallint().notNull(),
    hospitalDays: smallint().notNull(),
    total: money().notNull(),
    count: integer().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.grade, table.hospitalDays, table.total] }),
    // Lets a band be read from the index alone.
    index('case_total_counts_band_index').on(
      table.grade,
      table.hospitalDays,
      table.total,
      table.count,
    ),
  ],
);
