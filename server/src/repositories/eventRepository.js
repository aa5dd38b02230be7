import { sql } from 'drizzle-orm';

export const EVENT_CHANNEL = 'jemok_events';

export function createEventRepository(database) {
  return {
    /** Reaches every server process when the transaction commits, and none if it rolls back. */
    async publish(event) {
      await database.execute(sql`select pg_notify(${EVENT_CHANNEL}, ${JSON.stringify(event)})`);
    },
  };
}
