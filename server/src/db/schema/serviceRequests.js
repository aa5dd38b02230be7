import { REQUEST_STATUSES } from '@jemok/domain/requestStatus.js';
import { REQUEST_TYPES } from '@jemok/domain/sharedFields.js';
import { sql } from 'drizzle-orm';
import { index, jsonb, pgEnum, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { insertionOrder, instant } from '../columns.js';
import { accidentReference } from './accidents.js';
import { partners } from './partners.js';
import { userReference } from './users.js';

export const requestType = pgEnum('request_type', REQUEST_TYPES);
export const requestStatus = pgEnum('request_status', REQUEST_STATUSES);

export const serviceRequests = pgTable(
  'service_requests',
  {
    id: uuid().primaryKey(),
    sequence: insertionOrder(),
    userId: userReference(),
    accidentId: accidentReference(),
    partnerId: uuid().references(() => partners.id),
    type: requestType().notNull(),
    details: jsonb().notNull(),
    sharedFields: text().array().notNull(),
    consentAt: instant().notNull(),
    status: requestStatus().notNull(),
    scheduledAt: instant(),
    partnerNote: text(),
    createdAt: instant().notNull(),
    updatedAt: instant().notNull(),
  },
  (table) => [
    uniqueIndex('service_requests_pending_unique')
      .on(table.accidentId, table.type)
      .where(sql`status = 'pending'`),
    index('service_requests_user_id_index').on(table.userId),
    index('service_requests_accident_id_index').on(table.accidentId),
    // The back office's queue: of everyone, of one type, and of one partner.
    index('service_requests_queue_index').on(table.status, table.sequence),
    index('service_requests_type_queue_index').on(table.status, table.type, table.sequence),
    index('service_requests_partner_queue_index').on(table.partnerId, table.status, table.sequence),
  ],
);
