import { Hono } from 'hono';
import { createApi } from './api.js';
import { createBackOffice } from './backOffice/index.js';
import { createPartnerNotifier } from './backOffice/partnerNotifier.js';
import { BASE_PATH } from './backOffice/paths.js';

// Hono's trimTrailingSlash redirects to an absolute URL, which is http: behind a TLS proxy.
function redirectTrailingSlash(context, next) {
  const { pathname, search } = new URL(context.req.url);
  if (!pathname.endsWith('/')) return next();
  return context.redirect(`${pathname.slice(0, -1)}${search}`, 308);
}

/** @param dependencies `{ repositories, configuration, senders, logger, hub }` */
export function createApp(dependencies) {
  const notifyPartner = createPartnerNotifier(dependencies);
  const app = new Hono();
  app.use(`${BASE_PATH}/*`, redirectTrailingSlash);
  app.use('/r/*', redirectTrailingSlash);
  // Before the API, which answers every path that is left.
  app.route(BASE_PATH, createBackOffice({ ...dependencies, notifyPartner }));
  app.route('/', createApi({ ...dependencies, notifyPartner }));
  return app;
}
