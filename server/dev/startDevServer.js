import { startServer } from '../src/startServer.js';
import { createControls } from './controls.js';
import { createDevConfiguration } from './devConfiguration.js';
import { createOutbox } from './outbox.js';

/** Starts the real server with recorded mail and SMS, and returns it with its controls. */
export async function startDevServer({ configuration, onMessage, senders, ...options }) {
  const outbox = createOutbox(onMessage);
  const server = await startServer({
    ...options,
    configuration: createDevConfiguration(configuration),
    senders: { ...outbox.senders, ...senders },
  });

  async function runSql(text, values) {
    return (await server.pool.query(text, values)).rows;
  }

  const controls = createControls({
    repositories: server.repositories,
    outbox,
    deleteSessions: (userId) => runSql('delete from sessions where user_id = $1', [userId]),
  });
  return { ...server, outbox, controls, runSql };
}
