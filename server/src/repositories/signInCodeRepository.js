import { and, eq, gt, lte } from 'drizzle-orm';
import { signInCodes } from '../db/schema/signIn.js';

export function createSignInCodeRepository(database) {
  return {
    /** Replaces the identifier's earlier code. */
    async save(code) {
      await database
        .insert(signInCodes)
        .values(code)
        .onConflictDoUpdate({ target: signInCodes.identifierHash, set: code });
    },

    /** Deletes the code if it matches and has not expired, and returns whether it did. */
    async consume({ identifierHash, codeHash }, now) {
      const { rowCount } = await database
        .delete(signInCodes)
        .where(
          and(
            eq(signInCodes.identifierHash, identifierHash),
            eq(signInCodes.codeHash, codeHash),
            gt(signInCodes.expiresAt, now),
          ),
        );
      return rowCount > 0;
    },

    async delete(identifierHash) {
      await database.delete(signInCodes).where(eq(signInCodes.identifierHash, identifierHash));
    },

    async deleteExpired(now) {
      await database.delete(signInCodes).where(lte(signInCodes.expiresAt, now));
    },
  };
}
