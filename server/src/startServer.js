import { createApp } from './app.js';
import { openDatabase } from './db/database.js';
import { listenForEvents } from './db/eventListener.js';
import { startHttpServer } from './httpServer.js';
import { createRequestHub } from './hub/requestHub.js';
import { describeError } from './logger.js';
import { logRequests } from './middleware/logRequests.js';
import { deleteExpiredRecords } from './services/cleanup.js';

const CLEANUP_INTERVAL_MS = 5 * 60_000;

function scheduleCleanup(repositories, logger) {
  const logError = (error) => logger.warn('Cleanup failed', { error: describeError(error) });
  return setInterval(() => deleteExpiredRecords(repositories).catch(logError), CLEANUP_INTERVAL_MS);
}

/**
 * Starts the server on PostgreSQL. It also starts while the database is down, and answers 503 until
 * the database is back. `configuration.publicUrl` defaults to the address that it listens on.
 */
export async function startServer({ configuration, senders, logger, middleware = [], hostname }) {
  const database = openDatabase(configuration.databaseUrl, logger);
  const { repositories } = database;
  const hub = createRequestHub();

  const httpServer = await startHttpServer({
    port: configuration.port,
    hostname,
    middleware: [logRequests(logger), ...middleware],
    createApp(url) {
      const settings = { ...configuration, publicUrl: configuration.publicUrl ?? url };
      return createApp({ repositories, configuration: settings, senders, logger, hub });
    },
  });
  const eventListener = await listenForEvents({
    databaseUrl: configuration.databaseUrl,
    logger,
    onEvent: hub.handleEvent,
    // Connected clients may have missed events.
    onListening: hub.disconnectAll,
  });
  const cleanupTimer = scheduleCleanup(repositories, logger);

  async function close() {
    clearInterval(cleanupTimer);
    const drained = httpServer.close();
    hub.close();
    await drained;
    await Promise.all([eventListener.close(), database.close()]);
  }

  return { url: httpServer.url, repositories, pool: database.pool, close };
}
