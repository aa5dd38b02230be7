import initSqlJs from 'sql.js/dist/sql-wasm-inline.js';

/** Opens an in-memory SQLite connection, empty or with the contents of a database file. */
export async function openSqlJsConnection(fileBytes) {
  const { Database } = await initSqlJs();
  return new Database(fileBytes);
}

/** The database adapter over a sql.js connection. `onWrite` follows every `execute` and `run`. */
export function createSqlJsDatabase(connection, onWrite) {
  return {
    execute(sql) {
      connection.exec(sql);
      onWrite?.();
    },
    run(sql, parameters = []) {
      connection.run(sql, parameters);
      onWrite?.();
    },
    getAll(sql, parameters = []) {
      const statement = connection.prepare(sql, parameters);
      const rows = [];
      while (statement.step()) rows.push(statement.getAsObject());
      statement.free();
      return rows;
    },
    runTransaction(callback) {
      connection.exec('BEGIN');
      try {
        callback();
        connection.exec('COMMIT');
      } catch (error) {
        connection.exec('ROLLBACK');
        throw error;
      }
    },
  };
}
