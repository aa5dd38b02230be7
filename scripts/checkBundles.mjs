// Exports the release bundles, then checks their size and that they hold no development code.
import assert from 'node:assert/strict';
import { execFileSync, spawnSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'dist';
const MAX_BUNDLE_BYTES = 6_000_000;
const DEVELOPMENT_SOURCE = /^\/?(dev|test|e2e|scripts|server|node_modules\/sql\.js)\//;
const DEVELOPMENT_TEXTS = ['demo@example.com', 'previewSettings', 'startFakeBackend'];
// React Native ships no Hermes compiler for Linux on Arm.
const hasHermesCompiler = !(process.platform === 'linux' && process.arch === 'arm64');

function checkApiUrlIsRequired() {
  const { stderr } = spawnSync('npx', ['expo', 'export', '--output-dir', OUTPUT_DIRECTORY], {
    env: { ...process.env, EXPO_PUBLIC_API_URL: '' },
    encoding: 'utf8',
  });
  assert.match(stderr, /A release build needs EXPO_PUBLIC_API_URL/);
}

function exportBundles() {
  const options = ['--source-maps', '--output-dir', OUTPUT_DIRECTORY];
  if (!hasHermesCompiler) options.push('--no-bytecode');
  execFileSync('npx', ['expo', 'export', ...options], {
    env: { EXPO_PUBLIC_API_URL: 'https://api.example.com', ...process.env },
    stdio: 'inherit',
  });
}

function checkBundle(platform, bundlePath) {
  const bundle = readFileSync(bundlePath);
  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  console.log(`${platform}: ${bundle.length} bytes, ${sources.length} source files`);

  assert(sources.includes('/src/App.js'), `The ${platform} source map does not list /src/App.js`);
  assert.deepEqual(
    sources.filter((source) => DEVELOPMENT_SOURCE.test(source)),
    [],
    `The ${platform} bundle includes development modules`,
  );
  for (const text of DEVELOPMENT_TEXTS) {
    assert(!bundle.includes(text), `The ${platform} bundle contains "${text}"`);
  }
  assert(
    bundle.length <= MAX_BUNDLE_BYTES,
    `The ${platform} bundle has ${bundle.length} bytes; the limit is ${MAX_BUNDLE_BYTES}`,
  );
}

checkApiUrlIsRequired();
exportBundles();
const { fileMetadata } = JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, 'metadata.json')));
for (const platform of ['android', 'ios']) {
  checkBundle(platform, path.join(OUTPUT_DIRECTORY, fileMetadata[platform].bundle));
}
