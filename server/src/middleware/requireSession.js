import { authenticateSession } from '../services/sessions.js';

const BEARER_PATTERN = /^Bearer (\S+)$/i;

/** Sets `context.var.session`. */
export function requireSession(repositories) {
  return async (context, next) => {
    const token = BEARER_PATTERN.exec(context.req.header('Authorization'))?.[1];
    context.set('session', await authenticateSession(repositories, token));
    // The phone's HTTP cache would otherwise store health data, and coordinates in URLs.
    context.header('Cache-Control', 'no-store');
    await next();
  };
}
