import { randomUUID } from 'node:crypto';
import { createApiClient } from './apiClient.js';

/** Returns the controls of a server from startDevServer, together with API clients for it. */
export function createServerHandle({ url, controls, repositories, runSql }) {
  return {
    ...controls,
    url,
    repositories,
    runSql,
    anonymous: createApiClient(url),
    async signIn(contact = { email: `${randomUUID()}@example.com` }) {
      const session = await controls.createSession(contact);
      return { ...session, ...createApiClient(url, session.token) };
    },
  };
}
