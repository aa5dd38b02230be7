import { afterAll, afterEach, beforeAll, beforeEach, inject, vi } from 'vitest';
import { createTemporaryDatabase } from '../../dev/localDatabase.js';
import { startDevServer } from '../../dev/startDevServer.js';
import { createCapturedLogger } from './capturedLogger.js';
import { createServerHandle } from './createServerHandle.js';

async function emptyDatabase({ runSql, repositories }, initialRateTable) {
  const tables = await runSql("select tablename from pg_tables where schemaname = 'public'");
  // One statement satisfies the foreign keys in any order, and is far quicker than TRUNCATE.
  const deletions = tables.map(({ tablename }) => `_${tablename} as (delete from ${tablename})`);
  await runSql(`with ${deletions.join(', ')} select`);
  await repositories.rateTables.insert(initialRateTable);
}

/**
 * Runs the real server in this process, on the test file's own database, which is emptied before
 * each test. The returned object is filled in before the first test.
 * @param options For startDevServer, such as `configuration` or `senders`.
 */
export function useServer({ configuration, ...options } = {}) {
  const { logger, readLog, clearLog } = createCapturedLogger();
  const testServer = { readLog };
  let database, server, initialRateTable;

  beforeAll(async () => {
    database = await createTemporaryDatabase(inject('templateDatabaseName'));
    server = await startDevServer({
      ...options,
      configuration: { databaseUrl: database.url, ...configuration },
      hostname: '127.0.0.1',
      logger,
    });
    initialRateTable = await server.repositories.rateTables.findCurrent();

    Object.assign(testServer, createServerHandle(server), {
      databaseName: database.name,
      databaseUrl: database.url,
    });
  });

  beforeEach(async () => {
    await emptyDatabase(server, initialRateTable);
    server.outbox.messages.length = 0;
    clearLog();
  });

  afterEach(() => {
    vi.useRealTimers();
  });

  afterAll(async () => {
    await server?.close();
    await database?.drop();
  });

  return testServer;
}
