import { once } from 'node:events';
import { expect, test } from 'vitest';
import WebSocket from 'ws';
import { PREVIEW_MIDDLEWARE } from '../../dev/previewMiddleware.js';
import { useServer } from '../support/useServer.js';

const server = useServer({ middleware: PREVIEW_MIDDLEWARE });

test('a browser on another origin can read an error and its Retry-After', async () => {
  const { headers } = await server.anonymous.get('/me');
  expect(headers.get('Access-Control-Allow-Origin')).toBe('*');
  expect(headers.get('Access-Control-Expose-Headers')).toContain('Retry-After');
});

test('the hub takes the token from the query', async ({ onTestFinished }) => {
  const { token } = await server.signIn();
  const socket = new WebSocket(`${server.url}/hub/requests?access_token=${token}`);
  onTestFinished(() => socket.terminate());
  await once(socket, 'open');
  expect(socket.readyState).toBe(WebSocket.OPEN);
});
