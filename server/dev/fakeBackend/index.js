import { closeOnShutdownSignal } from '../../src/shutdown.js';
import { startControlServer } from '../controlServer.js';
import { DEMO_EMAIL } from '../demo/demoAccount.js';
import { printMessage } from '../outbox.js';
import { CONTROL_PORT, DEV_PORT } from '../ports.js';
import { PREVIEW_MIDDLEWARE } from '../previewMiddleware.js';
import { startFakeBackend } from './startFakeBackend.js';

const backend = await startFakeBackend({
  listenOptions: { port: DEV_PORT },
  middleware: PREVIEW_MIDDLEWARE,
  onMessage: printMessage,
});
await backend.seedDemoData();

const controlServer = await startControlServer(backend.controls, CONTROL_PORT);
closeOnShutdownSignal(() => Promise.all([controlServer.close(), backend.close()]));
console.log(`Fake backend: ${backend.url}. Sign in as ${DEMO_EMAIL}; the code is printed here.`);
console.log(`Set a switch: npm run dev:control --prefix server -- setSwitch '{"type":"slow"}'`);
