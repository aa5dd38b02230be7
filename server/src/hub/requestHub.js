import {
  encodeClose,
  encodeInvocation,
  HANDSHAKE_ACCEPTED,
  HANDSHAKE_REFUSED,
  isValidHandshake,
  PING,
} from './protocol.js';

// The client pings every 15 s too, and drops the connection after 30 s of silence.
const PING_INTERVAL_MS = 15_000;
const CLIENT_TIMEOUT_MS = 45_000;

function closeConnection({ socket, isReady }, { allowReconnect }) {
  if (isReady) socket.send(encodeClose({ allowReconnect }));
  socket.close();
}

/** After the handshake, a client's messages only show that it is alive. */
function receiveMessage(connection, data) {
  connection.lastMessageTime = Date.now();
  if (connection.isReady) return;

  connection.isReady = isValidHandshake(data.toString());
  connection.socket.send(connection.isReady ? HANDSHAKE_ACCEPTED : HANDSHAKE_REFUSED);
  if (!connection.isReady) connection.socket.close();
}

function keepAlive({ socket, isReady, lastMessageTime }) {
  if (Date.now() - lastMessageTime > CLIENT_TIMEOUT_MS) socket.terminate();
  else if (isReady) socket.send(PING);
}

function deliverEvent(connection, event) {
  switch (event.type) {
    case 'requestStatusChanged':
      if (connection.isReady) connection.socket.send(encodeInvocation(event.type, event.change));
      break;
    case 'sessionEnded':
      if (connection.tokenHash === event.tokenHash) {
        closeConnection(connection, { allowReconnect: false });
      }
      break;
    case 'accountDeleted':
      closeConnection(connection, { allowReconnect: false });
      break;
  }
}

/** Holds this process's SignalR connections, and passes each event to its owner's. */
export function createRequestHub() {
  const connectionsByUserId = new Map();
  let isClosed = false;

  function forEachConnection(callback) {
    for (const connections of connectionsByUserId.values()) connections.forEach(callback);
  }

  /** Clients reconnect, to any process, and then refetch their requests. */
  function disconnectAll() {
    forEachConnection((connection) => closeConnection(connection, { allowReconnect: true }));
  }

  const pingTimer = setInterval(() => forEachConnection(keepAlive), PING_INTERVAL_MS).unref();

  return {
    addConnection(socket, { userId, tokenHash }) {
      const connection = { socket, tokenHash, isReady: false, lastMessageTime: Date.now() };
      const connections = connectionsByUserId.get(userId) ?? new Set();
      connectionsByUserId.set(userId, connections.add(connection));

      socket.on('message', (data) => receiveMessage(connection, data));
      socket.on('close', () => {
        connections.delete(connection);
        if (connections.size === 0) connectionsByUserId.delete(userId);
      });
      // Its session look-up can outlast close(), and it would then delay the shutdown.
      if (isClosed) socket.close();
    },

    handleEvent(event) {
      for (const connection of connectionsByUserId.get(event.userId) ?? []) {
        deliverEvent(connection, event);
      }
    },

    disconnectAll,

    close() {
      isClosed = true;
      clearInterval(pingTimer);
      disconnectAll();
    },
  };
}
