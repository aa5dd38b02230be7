import { index, pgEnum, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { insertionOrder, instant } from '../columns.js';
import { accidentReference } from './accidents.js';
import { estimates } from './estimates.js';

// "expired" is derived from expires_at when a link is read, and never stored.
export const shareStatus = pgEnum('share_status', ['active', 'revoked']);

export const settlementRequests = pgTable(
  'settlement_requests',
  {
    id: uuid().primaryKey(),
    sequence: insertionOrder(),
    accidentId: accidentReference(),
    estimateId: uuid()
      .notNull()
      .references(() => estimates.id, { onDelete: 'cascade' }),
    message: text().notNull(),
    // Stored in clear text, because the owner can copy the same link again.
    token: text().notNull().unique(),
    status: shareStatus().notNull(),
    consentAt: instant().notNull(),
    viewedAt: instant(),
    createdAt: instant().notNull(),
    expiresAt: instant().notNull(),
  },
  (table) => [
    index('settlement_requests_accident_id_index').on(table.accidentId),
    index('settlement_requests_estimate_id_index').on(table.estimateId),
  ],
);
