import path from 'node:path';

/** Holds the exported preview and the results. Concurrent runs each need their own. */
export const OUTPUT_DIRECTORY = path.resolve(process.env.E2E_OUTPUT_DIRECTORY ?? 'test-results');
