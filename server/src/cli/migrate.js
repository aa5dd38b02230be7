import { readDatabaseUrl } from '../configuration.js';
import { migrateDatabase } from '../db/migrateDatabase.js';
import { runCommand } from './runCommand.js';

await runCommand(async () => {
  await migrateDatabase(readDatabaseUrl(process.env));
  console.log('The database is up to date.');
});
