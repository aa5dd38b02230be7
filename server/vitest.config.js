import { defineConfig } from 'vitest/config';

export default defineConfig({
  // Resolves the peers of the linked domain package from this directory, as .npmrc does for Node.
  resolve: { preserveSymlinks: true },
  test: {
    include: ['test/**/*.test.js'],
    globalSetup: 'test/support/globalSetup.js',
    server: { deps: { inline: ['@jemok/domain'] } },
    env: { TZ: 'UTC' },
    // Each file's server opens up to 11 of PostgreSQL's default 100 connections.
    maxWorkers: 3,
    testTimeout: 30_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 10_000 } },
  },
});
