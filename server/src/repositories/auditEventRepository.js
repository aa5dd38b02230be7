import { desc, eq, lt } from 'drizzle-orm';
import { auditEvents } from '../db/schema/auditEvents.js';
import { getPage } from './paging.js';

/** Lists are newest first. */
export function createAuditEventRepository(database) {
  function selectEvents(condition) {
    return database.select().from(auditEvents).where(condition).orderBy(desc(auditEvents.sequence));
  }

  return {
    /** `actor` is a staff member, or null for the command line. */
    async insert(actor, { action, subject, requestId }) {
      await database
        .insert(auditEvents)
        .values({ actorEmail: actor?.email, action, subject, requestId });
    },

    list: ({ after }) =>
      getPage(selectEvents(after ? lt(auditEvents.sequence, after) : undefined), 'sequence'),

    listByRequest: (requestId) => selectEvents(eq(auditEvents.requestId, requestId)),
  };
}
