import { randomBytes } from 'node:crypto';
import { userInfo } from 'node:os';
import pg from 'pg';

// Homebrew's and Postgres.app's socket is in /tmp.
const SOCKET_DIRECTORY =
  process.env.PGHOST ?? (process.platform === 'darwin' ? '/tmp' : '/var/run/postgresql');
const { username } = userInfo();

// The socket needs no password, unlike TCP under Debian's default authentication.
const SERVER_URL =
  process.env.DATABASE_URL ||
  `postgresql://${encodeURIComponent(username)}@localhost/postgres?host=${SOCKET_DIRECTORY}`;

const REMEDY = `Start PostgreSQL and give your user a role that can create databases:
  sudo -u postgres createuser --createdb ${username}
or set DATABASE_URL, such as postgresql://user:password@localhost:5432/jemok`;

function getDatabaseUrl(databaseName) {
  return SERVER_URL.replace(/^(\w+:\/\/[^/?]*)[^?]*/, `$1/${databaseName}`);
}

/** Runs a statement outside the project's databases, and returns its rows. */
export async function runAdminStatement(text, values) {
  const client = new pg.Client(SERVER_URL);
  try {
    await client.connect();
    return (await client.query(text, values)).rows;
  } catch (cause) {
    throw new Error(`PostgreSQL failed: ${cause.message || cause.code}\n${REMEDY}`, { cause });
  } finally {
    await client.end();
  }
}

/** Returns DATABASE_URL, or else the URL of a local database that it creates on first use. */
export async function prepareDevDatabase() {
  const name = 'jemok_dev';
  // Also proves the connection, so that a wrong DATABASE_URL prints the remedy.
  const rows = await runAdminStatement('select from pg_database where datname = $1', [name]);
  if (process.env.DATABASE_URL) return process.env.DATABASE_URL;
  if (rows.length === 0) await runAdminStatement(`create database ${name}`);
  return getDatabaseUrl(name);
}

/** Creates a database with a random name, empty or cloned from `templateName`. */
export async function createTemporaryDatabase(templateName = 'template0') {
  const name = `jemok_test_${randomBytes(6).toString('hex')}`;
  await runAdminStatement(`create database ${name} template ${templateName}`);
  return {
    name,
    url: getDatabaseUrl(name),
    drop: () => runAdminStatement(`drop database ${name} with (force)`),
  };
}
