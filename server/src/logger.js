import winston from 'winston';

/** Writes JSON lines to `stream`. */
export function createLogger({ stream = process.stdout, level = 'info' } = {}) {
  return winston.createLogger({
    level,
    format: winston.format.combine(winston.format.timestamp(), winston.format.json()),
    transports: [new winston.transports.Stream({ stream })],
  });
}

function listStackFrames({ stack = '', message = '' }) {
  return stack
    .replace(message, '')
    .split('\n')
    .filter((line) => line.startsWith('    at '))
    .map((line) => line.trim());
}

/**
 * Returns the loggable parts of an error and its causes. Messages are left out: Drizzle's hold the
 * bound values, and nodemailer's hold the recipient.
 */
export function describeError(error) {
  return {
    name: error.name,
    code: error.code,
    constraint: error.constraint,
    stackFrames: listStackFrames(error),
    cause: error.cause ? describeError(error.cause) : undefined,
  };
}
