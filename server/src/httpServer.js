import { once } from 'node:events';
import { serve } from '@hono/node-server';
import { Hono } from 'hono';
import { WebSocketServer } from 'ws';

// Hub clients send only a handshake and pings.
const MAX_WEBSOCKET_MESSAGE_BYTES = 4096;
const DRAIN_TIMEOUT_MS = 15_000;
const IDLE_CHECK_INTERVAL_MS = 20;

function trackSockets(server) {
  const sockets = new Set();
  server.on('connection', (socket) => {
    sockets.add(socket);
    socket.once('close', () => sockets.delete(socket));
  });
  return sockets;
}

function closeIdleSockets(server, sockets) {
  server.closeIdleConnections();
  // Node does not count as idle a connection that a browser or a proxy opened ahead of need.
  for (const socket of sockets) if (socket.bytesRead === 0) socket.destroy();
}

/** Stops listening, and lets the requests in flight finish for up to DRAIN_TIMEOUT_MS. */
async function drainServer(server, sockets) {
  // close() ends only the keep-alive connections that are idle at that moment.
  const idleTimer = setInterval(() => closeIdleSockets(server, sockets), IDLE_CHECK_INTERVAL_MS);
  const timeoutTimer = setTimeout(
    () => sockets.forEach((socket) => socket.destroy()),
    DRAIN_TIMEOUT_MS,
  );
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
  const sockets = trackSockets(server);
  await once(server, 'listening');

  const url = `http://${serveOptions.hostname ?? 'localhost'}:${server.address().port}`;
  for (const handler of middleware) root.use(handler);
  root.route('/', createApp(url));
  return { url, close: () => drainServer(server, sockets) };
}
