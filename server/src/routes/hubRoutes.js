import { upgradeWebSocket } from '@hono/node-server';
import { AppError } from '../errors.js';
import { requireSession } from '../middleware/requireSession.js';

/** upgradeWebSocket answers 500 when a proxy passes on Upgrade but drops `Connection: Upgrade`. */
async function requireUpgrade(context, next) {
  if (!context.env.incoming.upgrade) {
    throw new AppError('INVALID_INPUT', 'The hub needs the Connection and Upgrade headers');
  }
  await next();
}

export function addHubRoutes(api, { repositories, hub }) {
  api.get(
    '/hub/requests',
    requireSession(repositories),
    requireUpgrade,
    upgradeWebSocket((context) => ({
      onOpen: (event, webSocket) => hub.addConnection(webSocket.raw, context.get('session')),
    })),
  );
}
