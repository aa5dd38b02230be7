import { eq, lte, sql } from 'drizzle-orm';
import { sessions } from '../db/schema/users.js';
import { getFirstRow } from './queryHelpers.js';

export function createSessionRepository(database) {
  const findByTokenHashQuery = database
    .select()
    .from(sessions)
    .where(eq(sessions.tokenHash, sql.placeholder('tokenHash')))
    .prepare('find_session');

  return {
    findByTokenHash: (tokenHash) => getFirstRow(findByTokenHashQuery.execute({ tokenHash })),

    async insert(session) {
      await database.insert(sessions).values(session);
    },

    async setExpiry(tokenHash, expiresAt) {
      await database.update(sessions).set({ expiresAt }).where(eq(sessions.tokenHash, tokenHash));
    },

    async delete(tokenHash) {
      await database.delete(sessions).where(eq(sessions.tokenHash, tokenHash));
    },

    async deleteExpired(now) {
      await database.delete(sessions).where(lte(sessions.expiresAt, now));
    },
  };
}
