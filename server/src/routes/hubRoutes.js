import { upgradeWebSocket } from '@hono/node-server';
import { requireSession } from '../middleware/requireSession.js';

export function addHubRoutes(api, { repositories, hub }) {
  api.get(
    '/hub/requests',
    requireSession(repositories),
    upgradeWebSocket((context) => ({
      onOpen: (event, webSocket) => hub.addConnection(webSocket.raw, context.get('session')),
    })),
  );
}
