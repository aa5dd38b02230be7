import { createSqlJsDatabase, openSqlJsConnection } from './sqlJsDatabase';

const STORAGE_KEY = 'database';

// localStorage holds strings, so the file is stored as one character per byte.
function encodeBytes(bytes) {
  return Array.from(bytes, (byte) => String.fromCharCode(byte)).join('');
}

function decodeBytes(text) {
  return Uint8Array.from(text, (character) => character.charCodeAt(0));
}

/** A sql.js database that is copied to localStorage after each write, so it survives a reload. */
export async function openStoredDatabase() {
  const connection = await openSqlJsConnection(
    decodeBytes(localStorage.getItem(STORAGE_KEY) ?? ''),
  );
  let isSaveScheduled = false;

  function saveDatabase() {
    isSaveScheduled = false;
    // export() reopens the connection, which resets its pragmas.
    const [{ foreign_keys: foreignKeys }] = database.getAll('PRAGMA foreign_keys');
    localStorage.setItem(STORAGE_KEY, encodeBytes(connection.export()));
    connection.exec(`PRAGMA foreign_keys = ${foreignKeys}`);
  }

  // Transactions are synchronous, so none is open when a microtask runs.
  function scheduleSave() {
    if (isSaveScheduled) return;
    isSaveScheduled = true;
    queueMicrotask(saveDatabase);
  }

  const database = createSqlJsDatabase(connection, scheduleSave);
  return database;
}
