import { fork } from 'node:child_process';
import { once } from 'node:events';
import { callRemoteControl } from '../../dev/controlClient.js';

/**
 * Starts the real server in a child process, on a fresh database. Returns its `url` and
 * `databaseUrl`, the controls of dev/controls.js, `runSql`, `readLog` and `close`.
 */
export async function startE2eServer() {
  const child = fork(new URL('./server.js', import.meta.url), {
    execArgv: ['--preserve-symlinks'],
    env: { ...process.env, TZ: 'UTC' },
  });
  const exited = once(child, 'exit');
  const { controlPort, controlNames, ...addresses } = await new Promise((resolve, reject) => {
    child.once('message', resolve);
    child.once('exit', (exitCode) => reject(new Error(`The server exited with code ${exitCode}`)));
  });

  const controls = controlNames.map((name) => [
    name,
    (...controlArguments) => callRemoteControl(controlPort, name, controlArguments),
  ]);

  async function close() {
    child.kill();
    await exited;
  }

  return { ...addresses, ...Object.fromEntries(controls), close };
}
