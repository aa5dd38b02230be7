import { desc } from 'drizzle-orm';
import { rateTables } from '../db/schema/rateTables.js';

export function createRateTableHistoryRepository(database) {
  return {
    /** Newest first, so the first one is current. A few are published a year. */
    list: () => database.select().from(rateTables).orderBy(desc(rateTables.publishedAt)),
  };
}
