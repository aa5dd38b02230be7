import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';
import { onTestFinished } from 'vitest';
import { createApiClient } from './apiClient.js';

const ENTRY_PATH = fileURLToPath(new URL('../../src/index.js', import.meta.url));

export const VALID_ENVIRONMENT = {
  DATABASE_URL: 'postgresql://localhost/jemok',
  PORT: '0',
  PUBLIC_URL: 'https://jemok.example.com',
  AUTH_SECRET: 'test-secret-test-secret-test-secret',
  // A test that sends mail replaces this with its own server's address.
  SMTP_URL: 'smtp://mail.invalid',
  MAIL_FROM: 'Jemok <no-reply@example.com>',
};

export function spawnProductionEntry(environment) {
  const child = spawn(process.execPath, ['--preserve-symlinks', ENTRY_PATH], { env: environment });
  const exitCode = once(child, 'exit').then(([code]) => code);
  onTestFinished(async () => {
    child.kill('SIGKILL');
    await exitCode;
  });
  return { child, exitCode };
}

/** Runs `npm start`'s entry in a second process, on the database of `testServer`. */
export async function startProductionProcess(testServer, environment) {
  const { child, exitCode } = spawnProductionEntry({
    ...VALID_ENVIRONMENT,
    DATABASE_URL: testServer.databaseUrl,
    ...environment,
  });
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
