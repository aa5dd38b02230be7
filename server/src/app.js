import { Hono } from 'hono';
import { createApi } from './api.js';
import { createBackOffice } from './backOffice/index.js';
import { createPartnerNotifier } from './backOffice/partnerNotifier.js';
import { BASE_PATH } from './backOffice/paths.js';

/** @param dependencies `{ repositories, configuration, senders, logger, hub }` */
export function createApp(dependencies) {
  const notifyPartner = createPartnerNotifier(dependencies);
  const app = new Hono();
  // First, because the API answers every path that is left.
  app.route(BASE_PATH, createBackOffice({ ...dependencies, notifyPartner }));
  app.route('/', createApi({ ...dependencies, notifyPartner }));
  return app;
}
