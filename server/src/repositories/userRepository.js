import { and, eq, lt, sql } from 'drizzle-orm';
import { users } from '../db/schema/users.js';
import { getFirstRow, omitColumns } from './queryHelpers.js';

const userColumns = omitColumns(users, ['sampleCount']);

export function createUserRepository(database) {
  const selectUsers = (condition) => database.select(userColumns).from(users).where(condition);
  const findByIdQuery = selectUsers(eq(users.id, sql.placeholder('id'))).prepare('find_user');

  return {
    findById: (id) => getFirstRow(findByIdQuery.execute({ id })),

    lockById: (id) => getFirstRow(selectUsers(eq(users.id, id)).for('no key update')),

    lockByAuthId: (authId) =>
      getFirstRow(selectUsers(eq(users.authId, authId)).for('no key update')),

    insert: (user) =>
      getFirstRow(database.insert(users).values(user).onConflictDoNothing().returning(userColumns)),

    update: (id, changes) =>
      getFirstRow(
        database.update(users).set(changes).where(eq(users.id, id)).returning(userColumns),
      ),

    /** Counts one more sample, and returns false instead when `maxSampleCount` is reached. */
    async reserveSample(id, maxSampleCount) {
      const { rowCount } = await database
        .update(users)
        .set({ sampleCount: sql`${users.sampleCount} + 1` })
        .where(and(eq(users.id, id), lt(users.sampleCount, maxSampleCount)));
      return rowCount > 0;
    },

    /** Foreign keys cascade the deletion to all of the user's records. */
    async delete(id) {
      await database.delete(users).where(eq(users.id, id));
    },
  };
}
