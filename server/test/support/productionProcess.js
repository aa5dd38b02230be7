import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';
import { onTestFinished } from 'vitest';
import { createApiClient } from './apiClient.js';

const SERVER_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));

export const VALID_ENVIRONMENT = {
  DATABASE_URL: 'postgresql://localhost/jemok',
  PORT: '0',
  PUBLIC_URL: 'https://jemok.example.com',
  AUTH_SECRET: 'test-secret-test-secret-test-secret',
  // A test that sends mail replaces this with its own server's address.
  SMTP_URL: 'smtp://mail.invalid',
  MAIL_FROM: 'Jemok <no-reply@example.com>',
};

const NODE_COMMAND = [process.execPath, '--preserve-symlinks', 'src/index.js'];
export const NPM_START_COMMAND = ['npm', 'start', '--silent', '--no-update-notifier'];

function killProcessGroup({ pid }) {
  try {
    process.kill(-pid, 'SIGKILL');
  } catch (error) {
    if (error.code !== 'ESRCH') throw error;
  }
}

export function spawnProductionEntry(environment, [program, ...programArguments] = NODE_COMMAND) {
  const child = spawn(program, programArguments, {
    cwd: SERVER_DIRECTORY,
    env: { PATH: process.env.PATH, ...environment },
    // A process group of its own, so that the cleanup also ends the server under npm.
    detached: true,
  });
  const exitCode = once(child, 'exit').then(([code]) => code);
  onTestFinished(async () => {
    killProcessGroup(child);
    await exitCode;
  });
  return { child, exitCode };
}

/** Runs the production entry in a second process, on the database of `testServer`. */
export async function startProductionProcess(testServer, environment, command) {
  const { child, exitCode } = spawnProductionEntry(
    {
      ...VALID_ENVIRONMENT,
      DATABASE_URL: testServer.databaseUrl,
      ...environment,
    },
    command,
  );
  child.stderr.pipe(process.stderr);
  const logLines = [];
  const url = await new Promise((resolve, reject) => {
    createInterface(child.stdout).on('line', (line) => {
      logLines.push(line);
      if (line.includes('"Listening"')) resolve(JSON.parse(line).url);
    });
    exitCode.then((code) => reject(new Error(`The server exited with code ${code}`)));
  });
  const readLog = () => logLines.join('\n');
  return { url, child, exitCode, readLog, anonymous: createApiClient(url) };
}
