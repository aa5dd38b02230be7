import { Hono } from 'hono';
import { createApi } from './api.js';

/** @param dependencies `{ repositories, configuration, senders, logger, hub }` */
export function createApp(dependencies) {
  const app = new Hono();
  app.route('/', createApi({ ...dependencies, notifyPartner: async () => {} }));
  return app;
}
