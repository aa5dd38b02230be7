import { HttpTransportType, HubConnectionBuilder, LogLevel } from '@microsoft/signalr';
import { getBackoffDelayMs } from './backoff';

// SignalR's own timeout starts only after the socket has opened.
const CONNECT_TIMEOUT_MS = 15_000;

function buildConnection(apiUrl, token) {
  // React Native cannot resolve a relative URL. Logging is off because a browser's URL holds the
  // token, and because an ordinary disconnect is logged as an error.
  return new HubConnectionBuilder()
    .withUrl(`${apiUrl}/hub/requests`, {
      transport: HttpTransportType.WebSockets,
      skipNegotiation: true,
      accessTokenFactory: () => token,
    })
    .configureLogging(LogLevel.None)
    .build();
}

/**
 * Stays connected to the hub until the returned function is called. SignalR's automatic reconnect
 * is not used, because it never retries a failed first start.
 *
 * `onStatusChange` receives `{ id, status, updatedAt }`. Events are lost while disconnected, so
 * `onAttemptEnd` follows each connection attempt, successful or not, for the caller to refetch.
 */
export function startRequestHub({ apiUrl, token, onStatusChange, onAttemptEnd }) {
  let currentConnection = null;
  let timer = null;
  let failureCount = 0;

  function closeConnection() {
    const connection = currentConnection;
    currentConnection = null;
    clearTimeout(timer);
    connection?.stop();
  }

  function scheduleReconnect() {
    closeConnection();
    timer = setTimeout(openConnection, getBackoffDelayMs(failureCount));
    failureCount += 1;
  }

  async function openConnection() {
    const connection = buildConnection(apiUrl, token);
    currentConnection = connection;
    connection.on('requestStatusChanged', onStatusChange);
    connection.onclose(() => {
      if (connection === currentConnection) scheduleReconnect();
    });

    timer = setTimeout(scheduleReconnect, CONNECT_TIMEOUT_MS);
    const [{ status }] = await Promise.allSettled([connection.start()]);
    if (connection !== currentConnection) return;

    if (status === 'fulfilled') {
      clearTimeout(timer);
      failureCount = 0;
    } else {
      scheduleReconnect();
    }
    onAttemptEnd();
  }

  openConnection();
  return closeConnection;
}
