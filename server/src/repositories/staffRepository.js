import { and, eq, getTableColumns, gt, isNotNull, isNull } from 'drizzle-orm';
import { partners } from '../db/schema/partners.js';
import { staff } from '../db/schema/staff.js';
import { getPage } from './paging.js';
import { getFirstRow } from './queryHelpers.js';

/** Reads return each member with `partnerName`, which is null for an operator. */
export function createStaffRepository(database) {
  function selectStaff(condition) {
    return database
      .select({ ...getTableColumns(staff), partnerName: partners.name })
      .from(staff)
      .leftJoin(partners, eq(partners.id, staff.partnerId))
      .where(condition)
      .orderBy(staff.email);
  }

  return {
    findById: (id) => getFirstRow(selectStaff(eq(staff.id, id))),

    findByEmail: (email) => getFirstRow(selectStaff(eq(staff.email, email))),

    listByPartner: (partnerId) => selectStaff(eq(staff.partnerId, partnerId)),

    listOperators: () => selectStaff(isNull(staff.partnerId)),

    listPartnerStaff: ({ after }) =>
      getPage(
        selectStaff(and(isNotNull(staff.partnerId), after && gt(staff.email, after))),
        'email',
      ),

    lockOperators: () => selectStaff(isNull(staff.partnerId)).for('update', { of: staff }),

    insert: (member) =>
      getFirstRow(database.insert(staff).values(member).onConflictDoNothing().returning()),

    /** Returns the deleted member, or null. */
    delete: (id) => getFirstRow(database.delete(staff).where(eq(staff.id, id)).returning()),
  };
}
