import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:http';
import path from 'node:path';
import { promisify } from 'node:util';
import sirv from 'sirv';
import { OUTPUT_DIRECTORY } from './outputDirectory';

const PREVIEW_DIRECTORY = path.join(OUTPUT_DIRECTORY, 'preview');

function exportPreview() {
  const options = ['--platform', 'web', '--no-minify', '--output-dir', PREVIEW_DIRECTORY];
  return promisify(execFile)('npx', ['expo', 'export', ...options, 'dev'], {
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
}

/** Playwright's global setup. Workers read the preview's address from PREVIEW_URL. */
export default async function servePreview() {
  if (!process.env.E2E_SKIP_EXPORT) await exportPreview();
  const server = createServer(sirv(PREVIEW_DIRECTORY)).listen(0, '127.0.0.1');
  await once(server, 'listening');
  process.env.PREVIEW_URL = `http://127.0.0.1:${server.address().port}`;
  return () => void server.close();
}
