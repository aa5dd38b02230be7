import { desc, eq, sql } from 'drizzle-orm';
import { partners } from '../db/schema/partners.js';
import { serviceRequests } from '../db/schema/serviceRequests.js';
import { getFirstRow, omitColumns } from './queryHelpers.js';

/** Reads return each request with a summary of its `partner`, or null. */
export function createServiceRequestRepository(database) {
  function selectRequests(condition) {
    const { id, name, phone, address } = partners;
    return database
      .select({
        ...omitColumns(serviceRequests, ['sequence']),
        partner: { id, name, phone, address },
      })
      .from(serviceRequests)
      .leftJoin(partners, eq(partners.id, serviceRequests.partnerId))
      .where(condition);
  }

  const listQuery = selectRequests(eq(serviceRequests.userId, sql.placeholder('userId')))
    .orderBy(desc(serviceRequests.sequence))
    .prepare('list_requests');
  const findQuery = selectRequests(eq(serviceRequests.id, sql.placeholder('id'))).prepare(
    'find_request',
  );

  return {
    listByUser: (userId) => listQuery.execute({ userId }),

    findById: (id) => getFirstRow(findQuery.execute({ id })),

    async lockById(id) {
      // A locking join would return the partner from before the update that it waited for.
      await database
        .select({ id: serviceRequests.id })
        .from(serviceRequests)
        .where(eq(serviceRequests.id, id))
        .for('no key update');
      return this.findById(id);
    },

    /** A second pending request of one type for one accident is a duplicate. */
    async insert(request) {
      const { rowCount } = await database
        .insert(serviceRequests)
        .values(request)
        .onConflictDoNothing();
      return rowCount > 0 ? this.findById(request.id) : null;
    },

    async update(id, changes) {
      await database.update(serviceRequests).set(changes).where(eq(serviceRequests.id, id));
      return this.findById(id);
    },
  };
}
