// The child process of startE2eServer: the real server on a database of its own.
import { startControlServer } from '../../dev/controlServer.js';
import { createTemporaryDatabase } from '../../dev/localDatabase.js';
import { PREVIEW_MIDDLEWARE } from '../../dev/previewMiddleware.js';
import { startDevServer } from '../../dev/startDevServer.js';
import { migrateDatabase } from '../../src/db/migrateDatabase.js';
import { closeOnShutdownSignal } from '../../src/shutdown.js';
import { createCapturedLogger } from '../support/capturedLogger.js';

const database = await createTemporaryDatabase();
await migrateDatabase(database.url);

const { logger, readLog } = createCapturedLogger();
const server = await startDevServer({
  configuration: { databaseUrl: database.url },
  hostname: '127.0.0.1',
  logger,
  middleware: PREVIEW_MIDDLEWARE,
});
const controls = { ...server.controls, runSql: server.runSql, readLog };
const controlServer = await startControlServer(controls, 0);

closeOnShutdownSignal(async () => {
  await Promise.all([controlServer.close(), server.close()]);
  await database.drop();
  process.exit();
});
// Leaves no database behind when the test runner dies.
process.on('disconnect', () => process.kill(process.pid, 'SIGTERM'));

process.send({
  url: server.url,
  databaseUrl: database.url,
  controlPort: controlServer.port,
  controlNames: Object.keys(controls),
});
