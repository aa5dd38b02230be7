import { migrateDatabase } from '../src/db/migrateDatabase.js';
import { createLogger } from '../src/logger.js';
import { closeOnShutdownSignal } from '../src/shutdown.js';
import { startControlServer } from './controlServer.js';
import { DEMO_EMAIL } from './demo/demoAccount.js';
import { DEMO_HOSPITAL_EMAIL, DEMO_OPERATOR_EMAIL, seedDemoStaff } from './demoStaff.js';
import { prepareDevDatabase } from './localDatabase.js';
import { printMessage } from './outbox.js';
import { CONTROL_PORT, DEV_PORT } from './ports.js';
import { PREVIEW_MIDDLEWARE } from './previewMiddleware.js';
import { startDevServer } from './startDevServer.js';

const databaseUrl = await prepareDevDatabase().catch((error) => {
  console.error(error.message);
  process.exit(1);
});
await migrateDatabase(databaseUrl);

const server = await startDevServer({
  configuration: { databaseUrl, port: DEV_PORT, publicUrl: process.env.PUBLIC_URL || undefined },
  // Request lines would scroll the sign-in codes away.
  logger: createLogger({ level: 'warn' }),
  middleware: PREVIEW_MIDDLEWARE,
  onMessage: printMessage,
});
await server.controls.seedDemoData();
await seedDemoStaff(server.repositories);

const controlServer = await startControlServer(server.controls, CONTROL_PORT);
closeOnShutdownSignal(() => Promise.all([controlServer.close(), server.close()]));
console.log(`Server: ${server.url}. Sign in as ${DEMO_EMAIL}; the code is printed here.`);
console.log(
  `Back office: ${server.url}/back-office. Sign in as ${DEMO_OPERATOR_EMAIL} or ${DEMO_HOSPITAL_EMAIL}.`,
);
