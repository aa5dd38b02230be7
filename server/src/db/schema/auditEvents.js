import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { insertionOrder, instant } from '../columns.js';
import { serviceRequests } from './serviceRequests.js';

// Holds nothing of a victim: not a request's details, notes or times, nor a deleted request's id.
export const auditEvents = pgTable(
  'audit_events',
  {
    sequence: insertionOrder().primaryKey(),
    action: text().notNull(),
    // Copied, so that it outlives the account. Null for a command-line change.
    actorEmail: text(),
    // A partner's name, a file name, a rate table's version or a staff e-mail.
    subject: text(),
    requestId: uuid().references(() => serviceRequests.id, { onDelete: 'set null' }),
    createdAt: instant().notNull().defaultNow(),
  },
  (table) => [index('audit_events_request_id_index').on(table.requestId)],
);
