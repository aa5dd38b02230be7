import { drizzle } from 'drizzle-orm/node-postgres';
import pg from 'pg';
import { describeError } from '../logger.js';
import { createRepositories } from '../repositories/index.js';

export const CONNECTION_OPTIONS = { connectionTimeoutMillis: 5000, keepAlive: true };

function createDrizzle(client) {
  return drizzle({ client, casing: 'snake_case' });
}

/** Inside a transaction, runTransaction joins it. */
function createTransactionScope(client) {
  const database = createDrizzle(client);
  const repositories = {
    ...createRepositories(database),
    runTransaction: (callback) => callback(repositories),
  };
  return { database, repositories };
}

/** Opens a connection pool. It connects on demand, so it also recovers from an outage. */
export function openDatabase(databaseUrl, logger) {
  const pool = new pg.Pool({ connectionString: databaseUrl, ...CONNECTION_OPTIONS });
  const logError = (error) => logger.warn('Connection lost', { error: describeError(error) });
  pool.on('error', logError);
  // The pool listens only to idle clients. Without a listener, a lost connection ends the process.
  pool.on('acquire', (client) => client.on('error', logError));
  pool.on('release', (error, client) => client.off('error', logError));

  // Repositories compile their prepared statements when created, so each client keeps its set.
  const scopesByClient = new WeakMap();

  async function runTransaction(callback) {
    // Drizzle's own checkout never releases the client when BEGIN fails.
    const client = await pool.connect();
    try {
      if (!scopesByClient.has(client)) scopesByClient.set(client, createTransactionScope(client));
      const { database, repositories } = scopesByClient.get(client);
      return await database.transaction(() => callback(repositories));
    } finally {
      client.release();
    }
  }

  return {
    pool,
    repositories: { ...createRepositories(createDrizzle(pool)), runTransaction },
    close: () => pool.end(),
  };
}
