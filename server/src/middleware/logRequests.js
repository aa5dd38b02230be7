import { routePath } from 'hono/route';

/** Logs the route pattern, never the URL: paths hold ids and tokens, and queries coordinates. */
export function logRequests(logger) {
  return async (context, next) => {
    const startTime = performance.now();
    await next();
    logger.info('Request', {
      method: context.req.method,
      route: routePath(context),
      status: context.res.status,
      durationMs: Math.round(performance.now() - startTime),
    });
  };
}
