import { index, jsonb, numeric, pgTable, text } from 'drizzle-orm/pg-core';
import { instant, money } from '../columns.js';

export const rateTables = pgTable(
  'rate_tables',
  {
    version: text().primaryKey(),
    consolationByGrade: jsonb().notNull(),
    lostIncomeRate: numeric().notNull(),
    dailyAllowance: money().notNull(),
    perVisitAllowance: money().notNull(),
    minMonthlyIncome: money().notNull(),
    source: text().notNull(),
    publishedAt: instant().notNull(),
  },
  (table) => [index('rate_tables_published_at_index').on(table.publishedAt)],
);
