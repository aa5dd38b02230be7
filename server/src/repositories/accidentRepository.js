import { and, desc, eq, getTableColumns, not, sql } from 'drizzle-orm';
import { accidents, deletedAccidents, injuries } from '../db/schema/accidents.js';
import { estimates } from '../db/schema/estimates.js';
import { settlementRequests } from '../db/schema/settlementRequests.js';
import { estimateColumns } from './estimateRepository.js';
import { getFirstRow, omitColumns } from './queryHelpers.js';

const latestEstimateId = sql`(
  select id from estimates where accident_id = ${accidents.id} order by sequence desc limit 1
)`;

const sharedAt = sql`(
  select max(created_at) from settlement_requests
  where accident_id = ${accidents.id} and status <> 'revoked'
)`.mapWith(settlementRequests.createdAt);

/** Reads return each accident with its `injury`, `latestEstimate` and `sharedAt`. */
export function createAccidentRepository(database) {
  function selectAccidents(condition) {
    return database
      .select({
        ...omitColumns(accidents, ['isSampled']),
        injury: getTableColumns(injuries),
        latestEstimate: estimateColumns,
        sharedAt,
      })
      .from(accidents)
      .leftJoin(injuries, eq(injuries.accidentId, accidents.id))
      .leftJoin(estimates, eq(estimates.id, latestEstimateId))
      .where(and(eq(accidents.userId, sql.placeholder('userId')), condition));
  }

  const listQuery = selectAccidents()
    .orderBy(desc(accidents.date), desc(accidents.createdAt), accidents.id)
    .prepare('list_accidents');
  const findQuery = selectAccidents(eq(accidents.id, sql.placeholder('id'))).prepare(
    'find_accident',
  );

  return {
    listByUser: (userId) => listQuery.execute({ userId }),

    findById: (userId, id) => getFirstRow(findQuery.execute({ userId, id })),

    countByUser: (userId) => database.$count(accidents, eq(accidents.userId, userId)),

    async insert(accident) {
      const { rowCount } = await database.insert(accidents).values(accident).onConflictDoNothing();
      return rowCount > 0 ? this.findById(accident.userId, accident.id) : null;
    },

    async update(userId, id, changes) {
      await database
        .update(accidents)
        .set(changes)
        .where(and(eq(accidents.userId, userId), eq(accidents.id, id)));
      return this.findById(userId, id);
    },

    saveInjury: (injury) =>
      getFirstRow(
        database
          .insert(injuries)
          .values(injury)
          .onConflictDoUpdate({ target: injuries.accidentId, set: injury })
          .returning(),
      ),

    /** Returns true only the first time for each accident. */
    async markSampled(id) {
      const { rowCount } = await database
        .update(accidents)
        .set({ isSampled: true })
        .where(and(eq(accidents.id, id), not(accidents.isSampled)));
      return rowCount > 0;
    },

    /** Cascades to the accident's records and leaves a tombstone; call it in a transaction. */
    async delete(userId, id) {
      await database
        .delete(accidents)
        .where(and(eq(accidents.userId, userId), eq(accidents.id, id)));
      await database.insert(deletedAccidents).values({ userId, id }).onConflictDoNothing();
    },

    async isDeleted(userId, id) {
      const condition = and(eq(deletedAccidents.userId, userId), eq(deletedAccidents.id, id));
      return (await database.$count(deletedAccidents, condition)) > 0;
    },
  };
}
