import { readDatabaseUrl } from '../configuration.js';
import { openDatabase } from '../db/database.js';
import { createLogger } from '../logger.js';

/** Runs `command(repositories)` on DATABASE_URL. An error prints its message and exits with 1. */
export async function runCommand(command) {
  let database;
  try {
    database = openDatabase(readDatabaseUrl(process.env), createLogger({ stream: process.stderr }));
    await command(database.repositories);
  } catch (error) {
    // Drizzle's own message holds the whole query; its cause holds PostgreSQL's reason.
    const { message, code } = error.cause ?? error;
    console.error(message || code);
    process.exitCode = 1;
  } finally {
    await database?.close();
  }
}
