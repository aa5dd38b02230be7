import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { appendFile, chown, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { createServer } from 'node:net';
import { tmpdir, userInfo } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

async function runCommand(command, commandArguments, options) {
  const { stdout } = await promisify(execFile)(command, commandArguments, options);
  return stdout.trim();
}

/** PostgreSQL refuses to run as root. */
async function getClusterOwner() {
  const { uid, gid } = userInfo();
  if (uid !== 0) return { uid, gid };
  return {
    uid: Number(await runCommand('id', ['-u', 'postgres'])),
    gid: Number(await runCommand('id', ['-g', 'postgres'])),
  };
}

async function findFreePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address();
  await once(server.close(), 'close');
  return port;
}

/**
 * Starts a PostgreSQL cluster in a temporary directory, on loopback, for a test to stop and start.
 * `stop(mode)` takes pg_ctl's shutdown mode: 'immediate' is a crash, followed by WAL recovery.
 */
export async function startPostgresCluster() {
  const binaryDirectory = await runCommand('pg_config', ['--bindir']);
  const owner = await getClusterOwner();
  const directory = await mkdtemp(path.join(tmpdir(), 'jemok-cluster-'));
  const runProgram = (name, programArguments) =>
    runCommand(path.join(binaryDirectory, name), ['--pgdata=data', ...programArguments], {
      ...owner,
      cwd: directory,
    });

  const password = randomUUID();
  await chown(directory, owner.uid, owner.gid);
  await writeFile(path.join(directory, 'password'), password);
  await runProgram('initdb', [
    ...['--username=jemok', '--pwfile=password', '--auth=scram-sha-256'],
    ...['--encoding=UTF8', '--no-locale', '--no-sync'],
  ]);
  const port = await findFreePort();
  await appendFile(
    path.join(directory, 'data/postgresql.conf'),
    `listen_addresses = '127.0.0.1'\nport = ${port}\nunix_socket_directories = ''\n`,
  );

  let isRunning = false;
  const cluster = {
    databaseUrl: `postgresql://jemok:${password}@127.0.0.1:${port}/postgres`,
    async start() {
      if (!isRunning) await runProgram('pg_ctl', ['start', '--log=postgresql.log']);
      isRunning = true;
    },
    async stop(mode) {
      if (isRunning) await runProgram('pg_ctl', ['stop', `--mode=${mode}`]);
      isRunning = false;
    },
    async remove() {
      await cluster.stop('immediate');
      await rm(directory, { recursive: true });
    },
  };
  await cluster.start();
  return cluster;
}
