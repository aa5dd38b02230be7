import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../columns.js';
import { partners } from './partners.js';

export const staff = pgTable(
  'staff',
  {
    id: uuid().primaryKey().defaultRandom(),
    email: text().notNull().unique('staff_email_unique'),
    // Null for an operator.
    partnerId: uuid().references(() => partners.id),
  },
  (table) => [index('staff_partner_id_index').on(table.partnerId)],
);

export const staffSessions = pgTable(
  'staff_sessions',
  {
    tokenHash: text().primaryKey(),
    staffId: uuid()
      .notNull()
      .references(() => staff.id, { onDelete: 'cascade' }),
    expiresAt: instant().notNull(),
  },
  (table) => [index('staff_sessions_staff_id_index').on(table.staffId)],
);
