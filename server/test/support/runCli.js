import { execFile } from 'node:child_process';
import { fileURLToPath } from 'node:url';

/** Runs src/cli/<name>.js on the test server's database. */
export function runCli({ databaseUrl }, name, commandArguments) {
  const scriptPath = fileURLToPath(new URL(`../../src/cli/${name}.js`, import.meta.url));
  return new Promise((resolve) => {
    execFile(
      process.execPath,
      ['--preserve-symlinks', scriptPath, ...commandArguments],
      { env: { ...process.env, DATABASE_URL: databaseUrl } },
      (error, stdout, stderr) => resolve({ exitCode: error ? error.code : 0, stdout, stderr }),
    );
  });
}
