import { and, desc, eq, getTableColumns, gt, isNull, sql } from 'drizzle-orm';
import { accidents } from '../db/schema/accidents.js';
import { estimates } from '../db/schema/estimates.js';
import { rateTables } from '../db/schema/rateTables.js';
import { settlementRequests as shares } from '../db/schema/settlementRequests.js';
import { estimateColumns } from './estimateRepository.js';
import { getFirstRow, omitColumns } from './queryHelpers.js';

const shareColumns = {
  ...omitColumns(shares, ['sequence', 'consentAt']),
  estimate: estimateColumns,
  rateTable: getTableColumns(rateTables),
};

/** Reads return each link with its `estimate` and `rateTable`, both of which are immutable. */
export function createShareRepository(database) {
  function selectShares() {
    return database
      .select(shareColumns)
      .from(shares)
      .innerJoin(estimates, eq(estimates.id, shares.estimateId))
      .innerJoin(rateTables, eq(rateTables.version, estimates.rateTableVersion));
  }

  async function revokeActive(condition, now) {
    await database
      .update(shares)
      .set({ status: 'revoked' })
      .where(and(condition, eq(shares.status, 'active'), gt(shares.expiresAt, now)));
  }

  // It also checks the owner: an accident without links gives one row of nulls.
  const listQuery = database
    .select(shareColumns)
    .from(accidents)
    .leftJoin(shares, eq(shares.accidentId, accidents.id))
    .leftJoin(estimates, eq(estimates.id, shares.estimateId))
    .leftJoin(rateTables, eq(rateTables.version, estimates.rateTableVersion))
    .where(
      and(
        eq(accidents.userId, sql.placeholder('userId')),
        eq(accidents.id, sql.placeholder('accidentId')),
      ),
    )
    .orderBy(desc(shares.sequence))
    .prepare('list_shares');
  const findByTokenQuery = selectShares()
    .where(eq(shares.token, sql.placeholder('token')))
    .prepare('find_share_by_token');

  return {
    /** Returns null when the user has no such accident. */
    async listByAccident(userId, accidentId) {
      const rows = await listQuery.execute({ userId, accidentId });
      return rows.length > 0 ? rows.filter(({ id }) => id !== null) : null;
    },

    findByToken: (token) => getFirstRow(findByTokenQuery.execute({ token })),

    findById: (userId, id) =>
      getFirstRow(
        selectShares()
          .innerJoin(accidents, eq(accidents.id, shares.accidentId))
          .where(and(eq(accidents.userId, userId), eq(shares.id, id))),
      ),

    async insert(share) {
      const { rowCount } = await database.insert(shares).values(share).onConflictDoNothing();
      return rowCount > 0 ? this.findByToken(share.token) : null;
    },

    /** Like revokeByAccident, leaves a link that has expired by `now` as it is. */
    revokeById: (id, now) => revokeActive(eq(shares.id, id), now),

    revokeByAccident: (accidentId, now) => revokeActive(eq(shares.accidentId, accidentId), now),

    /** Keeps the time of the first view. */
    async markViewed(id, viewedAt) {
      await database
        .update(shares)
        .set({ viewedAt })
        .where(and(eq(shares.id, id), isNull(shares.viewedAt)));
    },
  };
}
