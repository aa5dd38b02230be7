import { and, between, eq, gt, lte, sql } from 'drizzle-orm';
import { partnerImportRows, partnerImports } from '../db/schema/partnerImports.js';
import { getPage } from './paging.js';
import { getFirstRow } from './queryHelpers.js';

export function createPartnerImportRepository(database) {
  function selectRows(importId, condition) {
    return database
      .select({ rowNumber: partnerImportRows.rowNumber, plan: partnerImportRows.plan })
      .from(partnerImportRows)
      .where(and(eq(partnerImportRows.importId, importId), condition))
      .orderBy(partnerImportRows.rowNumber);
  }

  return {
    findById: (id) =>
      getFirstRow(
        database
          .select()
          .from(partnerImports)
          .where(and(eq(partnerImports.id, id), gt(partnerImports.expiresAt, new Date()))),
      ),

    insert: (partnerImport) =>
      getFirstRow(database.insert(partnerImports).values(partnerImport).returning()),

    update: (id, changes) =>
      getFirstRow(
        database.update(partnerImports).set(changes).where(eq(partnerImports.id, id)).returning(),
      ),

    /** Stores row plans, replacing those with the same row numbers. */
    async savePlans(importId, plans) {
      await database.execute(sql`
        insert into partner_import_rows (import_id, row_number, outcome, plan)
        select ${importId}, (plan ->> 'rowNumber')::integer, plan ->> 'outcome', plan
        from jsonb_array_elements(${JSON.stringify(plans)}) as plan
        on conflict (import_id, row_number) do update
        set outcome = excluded.outcome, plan = excluded.plan`);
    },

    /** Returns one page of the plans with one outcome, in row order. */
    async listPlans(importId, { outcome, after = 0 }) {
      const condition = and(
        eq(partnerImportRows.outcome, outcome),
        gt(partnerImportRows.rowNumber, after),
      );
      const { items, nextCursor } = await getPage(selectRows(importId, condition), 'rowNumber');
      return { items: items.map(({ plan }) => plan), nextCursor };
    },

    // A range, not a LIMIT: rows this fresh have no statistics, and the planner would sort them all.
    async listPlansInRange(importId, firstRowNumber, lastRowNumber) {
      const isInRange = between(partnerImportRows.rowNumber, firstRowNumber, lastRowNumber);
      const rows = await selectRows(importId, isInRange);
      return rows.map(({ plan }) => plan);
    },

    async deleteExpired(now) {
      await database.delete(partnerImports).where(lte(partnerImports.expiresAt, now));
    },
  };
}
