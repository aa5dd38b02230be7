import { HTTPException } from 'hono/http-exception';
import { AppError, toAppError } from '../errors.js';
import { describeError } from '../logger.js';

// The schemas' own messages are codes; zod's built-in ones are sentences.
const ISSUE_CODE_PATTERN = /^[A-Z_]+$/;

function listFieldErrors({ code, path, keys, message }) {
  if (code === 'unrecognized_keys') {
    return keys.map((key) => [[...path, key].join('.'), 'UNKNOWN_FIELD']);
  }
  return [[path.join('.') || 'body', ISSUE_CODE_PATTERN.test(message) ? message : 'INVALID']];
}

/** The validation hook of every route. It reports the first problem of each field. */
export function rejectInvalidInput(result) {
  if (result.success) return;
  const fields = Object.fromEntries(result.error.issues.flatMap(listFieldErrors).reverse());
  throw new AppError('INVALID_INPUT', `Invalid ${Object.keys(fields).join(', ')}`, { fields });
}

export function sendError(context, { code, message, fields, status, retryAfterSeconds }) {
  if (retryAfterSeconds) context.header('Retry-After', String(retryAfterSeconds));
  return context.json({ error: { code, message, fields } }, status);
}

export function createErrorHandler(logger) {
  return (error, context) => {
    // Hono's validators throw these for malformed JSON and for a wrong Content-Type.
    if (error instanceof HTTPException) {
      return sendError(context, new AppError('INVALID_INPUT', error.message));
    }
    const appError = toAppError(error);
    if (appError.status >= 500) logger.error('Request failed', { error: describeError(appError) });
    return sendError(context, appError);
  };
}
