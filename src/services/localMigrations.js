// Append only: SQLite's user_version is the number of migrations that a phone has applied.
const MIGRATIONS = [
  `CREATE TABLE accidents (key TEXT PRIMARY KEY, value TEXT NOT NULL);
   CREATE TABLE user_values (key TEXT PRIMARY KEY, value TEXT NOT NULL);
   CREATE TABLE device_values (key TEXT PRIMARY KEY, value TEXT NOT NULL);`,
];

export function migrateLocalDatabase(database) {
  const [{ user_version: appliedCount }] = database.getAll('PRAGMA user_version');
  MIGRATIONS.slice(appliedCount).forEach((sql, index) => {
    database.runTransaction(() => {
      database.execute(sql);
      database.execute(`PRAGMA user_version = ${appliedCount + index + 1}`);
    });
  });
}
