// Jest loads this module as CommonJS: keep top-level await, import.meta and ESM-only packages out of
// everything that it imports.
import { createApi } from '../../src/api.js';
import { startHttpServer } from '../../src/httpServer.js';
import { createRequestHub } from '../../src/hub/requestHub.js';
import { createControls } from '../controls.js';
import { createDevConfiguration } from '../devConfiguration.js';
import { createOutbox } from '../outbox.js';
import { createMemoryRepositories } from './repositories/index.js';
import { createStore } from './repositories/store.js';
import { createSwitches } from './switches.js';

function recordRequests(receivedRequests) {
  return ({ req }, next) => {
    receivedRequests.push({ method: req.method, path: req.path, query: req.query() });
    return next();
  };
}

/**
 * Starts the real API routes over in-memory repositories, behind the fault switches.
 * `listenOptions` is `{ port, hostname }`; `middleware` runs before the switches.
 */
export async function startFakeBackend({
  listenOptions = { port: 0, hostname: '127.0.0.1' },
  middleware = [],
  onMessage,
} = {}) {
  const hub = createRequestHub();
  const store = createStore();
  const repositories = createMemoryRepositories({ store, onEvent: hub.handleEvent });
  const outbox = createOutbox(onMessage);
  const { applySwitches, setSwitch, clearSwitches } = createSwitches();
  const receivedRequests = [];

  const server = await startHttpServer({
    ...listenOptions,
    // The app's tests share this process, and need Node's own Request and Response.
    overrideGlobalObjects: false,
    middleware: [...middleware, recordRequests(receivedRequests), applySwitches],
    createApp: (publicUrl) =>
      createApi({
        repositories,
        configuration: createDevConfiguration({ publicUrl }),
        senders: outbox.senders,
        logger: console,
        hub,
        notifyPartner() {},
      }),
  });

  const deleteSessions = async (userId) => store.sessions.delete({ userId });
  const controls = {
    ...createControls({ repositories, outbox, deleteSessions }),
    setSwitch,
    clearSwitches,
    disconnectHubClients: hub.disconnectAll,
  };

  async function close() {
    clearSwitches();
    hub.close();
    await server.close();
  }

  return { ...controls, controls, url: server.url, repositories, receivedRequests, close };
}
