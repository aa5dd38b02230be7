import { index, integer, jsonb, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../columns.js';

// A dry run is stored, so that any server process can show and commit it without the file.
export const partnerImports = pgTable('partner_imports', {
  id: uuid().primaryKey().defaultRandom(),
  fileName: text().notNull(),
  format: text().notNull(),
  ignoredColumns: text().array().notNull(),
  // Null until every row is stored.
  summary: jsonb(),
  committedAt: instant(),
  expiresAt: instant().notNull(),
});

export const partnerImportRows = pgTable(
  'partner_import_rows',
  {
    importId: uuid()
      .notNull()
      .references(() => partnerImports.id, { onDelete: 'cascade' }),
    rowNumber: integer().notNull(),
    outcome: text().notNull(),
    // The result of planRow, without the resulting partner.
    plan: jsonb().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.importId, table.rowNumber] }),
    index('partner_import_rows_outcome_index').on(table.importId, table.outcome, table.rowNumber),
  ],
);
