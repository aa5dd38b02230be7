import pg from 'pg';
import { describeError } from '../logger.js';
import { EVENT_CHANNEL } from '../repositories/eventRepository.js';
import { CONNECTION_OPTIONS } from './database.js';

const RECONNECT_DELAY_MS = 1000;
const KEEP_ALIVE_DELAY_MS = 10_000;

/**
 * Passes every process's published events to `onEvent`, and reconnects until closed. Events are
 * lost while disconnected, so `onListening` is called each time delivery starts.
 */
export async function listenForEvents({ databaseUrl, logger, onEvent, onListening }) {
  let client;
  let reconnectTimer;
  let isClosed = false;

  function logError(error) {
    logger.warn('Event listener disconnected', { error: describeError(error) });
  }

  async function connect() {
    const newClient = new pg.Client({
      connectionString: databaseUrl,
      ...CONNECTION_OPTIONS,
      keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_MS,
    });
    client = newClient;
    newClient.on('error', logError);
    newClient.on('notification', ({ payload }) => onEvent(JSON.parse(payload)));
    newClient.once('end', () => {
      if (!isClosed) reconnectTimer = setTimeout(connect, RECONNECT_DELAY_MS);
    });
    try {
      await newClient.connect();
      await newClient.query(`listen ${EVENT_CHANNEL}`);
      onListening();
    } catch (error) {
      logError(error);
      await newClient.end();
    }
  }

  async function close() {
    isClosed = true;
    clearTimeout(reconnectTimer);
    await client.end();
  }

  await connect();
  return { close };
}
