import { isRequestOpen } from '@jemok/domain/requestStatus.js';
import { and, asc, desc, eq, gt, isNull, lt } from 'drizzle-orm';
import { partners } from '../db/schema/partners.js';
import { serviceRequests } from '../db/schema/serviceRequests.js';
import { getPage } from './paging.js';
import { getFirstRow, omitColumns } from './queryHelpers.js';

/** Requests as staff see them: nothing here leads to the user or the accident. */
export function createRequestQueueRepository(database) {
  function selectRequests(condition) {
    return database
      .select({
        ...omitColumns(serviceRequests, ['userId', 'accidentId']),
        partner: { name: partners.name, phone: partners.phone },
      })
      .from(serviceRequests)
      .leftJoin(partners, eq(partners.id, serviceRequests.partnerId))
      .where(condition);
  }

  return {
    findById: (id) => getFirstRow(selectRequests(eq(serviceRequests.id, id))),

    /** Open requests come oldest first, and closed ones newest first. */
    list({ status, type, partnerId, unassigned, after }) {
      const [order, follows] = isRequestOpen({ status }) ? [asc, gt] : [desc, lt];
      const condition = and(
        eq(serviceRequests.status, status),
        type ? eq(serviceRequests.type, type) : undefined,
        partnerId ? eq(serviceRequests.partnerId, partnerId) : undefined,
        unassigned ? isNull(serviceRequests.partnerId) : undefined,
        after ? follows(serviceRequests.sequence, after) : undefined,
      );
      return getPage(
        selectRequests(condition).orderBy(order(serviceRequests.sequence)),
        'sequence',
      );
    },
  };
}
