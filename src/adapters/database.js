import { openDatabaseSync } from 'expo-sqlite';

export function openDatabase() {
  const connection = openDatabaseSync('jemok.db');
  // Overwrites deleted rows, so that signing out leaves no health data in the file's free pages.
  connection.execSync('PRAGMA secure_delete = ON');
  return {
    execute: (sql) => connection.execSync(sql),
    run: (sql, parameters = []) => connection.runSync(sql, parameters),
    getAll: (sql, parameters = []) => connection.getAllSync(sql, parameters),
    runTransaction: (callback) => connection.withTransactionSync(callback),
  };
}
