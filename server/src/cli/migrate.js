import { readDatabaseUrl } from '../configuration.js';
import { migrateDatabase } from '../db/migrateDatabase.js';

try {
  await migrateDatabase(readDatabaseUrl(process.env));
  console.log('The database is up to date.');
} catch (error) {
  const { message, code } = error.cause ?? error;
  console.error(`Migration failed: ${message || code}`);
  process.exitCode = 1;
}
