import { cors } from 'hono/cors';

const allowAnyOrigin = cors({ exposeHeaders: ['ETag', 'Retry-After'] });

function allowCrossOriginApiCalls(context, next) {
  return context.req.path.startsWith('/back-office') ? next() : allowAnyOrigin(context, next);
}

/** A browser cannot set headers on a WebSocket, so SignalR puts the token in the query. */
function acceptHubQueryToken(context, next) {
  const token = context.req.path === '/hub/requests' && context.req.query('access_token');
  if (token) context.req.raw.headers.set('Authorization', `Bearer ${token}`);
  return next();
}

/** What the browser preview needs and a phone does not. */
export const PREVIEW_MIDDLEWARE = [allowCrossOriginApiCalls, acceptHubQueryToken];
