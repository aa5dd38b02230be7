import { expect, test } from 'vitest';
import { createShare } from '../support/factories.js';
import { signInStaff } from '../support/staffClient.js';
import { useServer } from '../support/useServer.js';

const server = useServer();

test("an insurer's link opens with a trailing slash", async () => {
  const { path } = await createShare(await server.signIn());
  const response = await fetch(`${server.url}${path}/`);
  expect([response.status, response.url]).toEqual([200, `${server.url}${path}`]);
});

test.each([
  ['/', '/back-office'],
  ['/partners/?type=repair', '/back-office/partners?type=repair'],
])('/back-office%s redirects to %s', async (path, expectedLocation) => {
  const { headers } = await (await signInStaff(server)).get(path);
  expect(headers.get('Location')).toBe(expectedLocation);
});
