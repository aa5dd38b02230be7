import { desc, eq } from 'drizzle-orm';
import { rateTables } from '../db/schema/rateTables.js';
import { getFirstRow } from './queryHelpers.js';

export function createRateTableRepository(database) {
  const findCurrentQuery = database
    .select()
    .from(rateTables)
    .orderBy(desc(rateTables.publishedAt))
    .limit(1)
    .prepare('find_current_rate_table');

  return {
    findCurrent: () => getFirstRow(findCurrentQuery.execute()),

    findByVersion: (version) =>
      getFirstRow(database.select().from(rateTables).where(eq(rateTables.version, version))),

    insert: (rateTable) =>
      getFirstRow(database.insert(rateTables).values(rateTable).onConflictDoNothing().returning()),
  };
}
