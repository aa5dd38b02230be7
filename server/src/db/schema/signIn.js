import { bigint, integer, pgTable, text, varchar } from 'drizzle-orm/pg-core';
import { instant } from '../columns.js';

export const signInCodes = pgTable('sign_in_codes', {
  identifierHash: text().primaryKey(),
  codeHash: text().notNull(),
  expiresAt: instant().notNull(),
});

// rate-limiter-flexible dictates these columns and their order. `expire` is in epoch milliseconds.
export const rateLimits = pgTable('rate_limits', {
  key: varchar({ length: 255 }).primaryKey(),
  points: integer().notNull().default(0),
  expire: bigint({ mode: 'number' }),
});
