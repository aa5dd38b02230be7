import { Writable } from 'node:stream';
import { createLogger } from '../../src/logger.js';

export function createCapturedLogger() {
  let log = '';
  const stream = new Writable({
    write(chunk, encoding, callback) {
      log += chunk;
      callback();
    },
  });
  return { logger: createLogger({ stream }), readLog: () => log, clearLog: () => (log = '') };
}
