import { and, eq } from 'drizzle-orm';
import { estimates } from '../db/schema/estimates.js';
import { getFirstRow, omitColumns } from './queryHelpers.js';

export const estimateColumns = omitColumns(estimates, ['sequence']);

export function createEstimateRepository(database) {
  return {
    findById: (accidentId, id) =>
      getFirstRow(
        database
          .select(estimateColumns)
          .from(estimates)
          .where(and(eq(estimates.accidentId, accidentId), eq(estimates.id, id))),
      ),

    insert: (estimate) =>
      getFirstRow(database.insert(estimates).values(estimate).returning(estimateColumns)),
  };
}
