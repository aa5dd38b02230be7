import { once } from 'node:events';
import { serve } from '@hono/node-server';
import { Hono } from 'hono';
import { WebSocketServer } from 'ws';

// Hub clients send only a handshake and pings.
const MAX_WEBSOCKET_MESSAGE_BYTES = 4096;
const DRAIN_TIMEOUT_MS = 15_000;
const IDLE_CHECK_INTERVAL_MS = 20;

/** Stops listening, and lets the requests in flight finish for up to DRAIN_TIMEOUT_MS. */
async function drainServer(server, webSocketServer) {
  // close() ends only the keep-alive connections that are idle at that moment.
  const idleTimer = setInterval(() => server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
  const timeoutTimer = setTimeout(() => {
    server.closeAllConnections();
    for (const socket of webSocketServer.clients) socket.terminate();
  }, DRAIN_TIMEOUT_MS);
  await new Promise((resolve) => server.close(resolve));
  clearInterval(idleTimer);
  clearTimeout(timeoutTimer);
}

/**
 * Listens, then serves `createApp(url)` behind `middleware`. The app is created second because
 * port 0 has no URL until then. `serveOptions` go to @hono/node-server.
 */
export async function startHttpServer({ createApp, middleware = [], ...serveOptions }) {
  const root = new Hono();
  const webSocketServer = new WebSocketServer({
    noServer: true,
    maxPayload: MAX_WEBSOCKET_MESSAGE_BYTES,
  });
  const server = serve({
    ...serveOptions,
    fetch: root.fetch,
    websocket: { server: webSocketServer },
  });
  await once(server, 'listening');

  const url = `http://${serveOptions.hostname ?? 'localhost'}:${server.address().port}`;
  for (const handler of middleware) root.use(handler);
  root.route('/', createApp(url));
  return { url, close: () => drainServer(server, webSocketServer) };
}
