import { openDatabaseSync } from 'expo-sqlite';
import { createSqlJsDatabase, openSqlJsConnection } from '../../dev/adapters/sqlJsDatabase';
import { openDatabase } from '../../src/adapters/database';

jest.mock('expo-sqlite', () => ({ openDatabaseSync: jest.fn() }));

let database;

beforeEach(async () => {
  const sqlite = createSqlJsDatabase(await openSqlJsConnection());
  openDatabaseSync.mockReturnValue({
    execSync: sqlite.execute,
    runSync: sqlite.run,
    getAllSync: sqlite.getAll,
    withTransactionSync: sqlite.runTransaction,
  });
  database = openDatabase();
  database.execute('CREATE TABLE notes (text TEXT)');
});

test('turns secure_delete on', () => {
  expect(database.getAll('PRAGMA secure_delete')).toEqual([{ secure_delete: 1 }]);
});

test('binds positional parameters', () => {
  database.run('INSERT INTO notes VALUES (?), (?)', ["it's", '목']);

  expect(database.getAll('SELECT * FROM notes WHERE text = ?', ['목'])).toEqual([{ text: '목' }]);
});

test('a transaction that throws stores nothing', () => {
  function insertThenThrow() {
    database.run("INSERT INTO notes VALUES ('draft')");
    throw new Error('Write failed');
  }

  expect(() => database.runTransaction(insertThenThrow)).toThrow('Write failed');
  expect(database.getAll('SELECT * FROM notes')).toEqual([]);
});
