import { and, eq, gt, lte } from 'drizzle-orm';
import { staffSessions } from '../db/schema/staff.js';
import { getFirstRow } from './queryHelpers.js';

export function createStaffSessionRepository(database) {
  return {
    findUnexpired: (tokenHash, now) =>
      getFirstRow(
        database
          .select()
          .from(staffSessions)
          .where(and(eq(staffSessions.tokenHash, tokenHash), gt(staffSessions.expiresAt, now))),
      ),

    async insert(session) {
      await database.insert(staffSessions).values(session);
    },

    async delete(tokenHash) {
      await database.delete(staffSessions).where(eq(staffSessions.tokenHash, tokenHash));
    },

    async deleteExpired(now) {
      await database.delete(staffSessions).where(lte(staffSessions.expiresAt, now));
    },
  };
}
