import { boolean, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../columns.js';

export const users = pgTable('users', {
  id: uuid().primaryKey(),
  authId: text().notNull().unique('users_auth_id_unique'),
  phone: text(),
  email: text(),
  name: text(),
  contactPhone: text(),
  locationConsent: boolean().notNull(),
  healthDataConsentAt: instant().notNull(),
  // Counts the anonymous samples contributed, including those of deleted accidents.
  sampleCount: integer().notNull().default(0),
  createdAt: instant().notNull(),
});

export function userReference() {
  return uuid()
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' });
}

export const sessions = pgTable(
  'sessions',
  {
    tokenHash: text().primaryKey(),
    userId: userReference(),
    expiresAt: instant().notNull(),
  },
  (table) => [
    index('sessions_user_id_index').on(table.userId),
    index('sessions_expires_at_index').on(table.expiresAt),
  ],
);
