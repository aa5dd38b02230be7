import { expect, test } from 'vitest';
import { buildAccident, buildInjury, createAccident, createShare } from '../support/factories.js';
import { useServer } from '../support/useServer.js';

const server = useServer();

test.each([
  ['malformed JSON', '{"date":', {}],
  ['no body', undefined, {}],
  ['null', 'null', {}],
  ['a form', 'date=2026-03-02', { 'Content-Type': 'application/x-www-form-urlencoded' }],
])('%s gives INVALID_INPUT', async (name, body, headers) => {
  const response = await (await server.signIn()).post('/accidents', body, headers);
  expect([response.status, response.body.error.code]).toEqual([400, 'INVALID_INPUT']);
});

test('a body above 64 KB gives 413', async () => {
  const body = buildAccident({ description: 'a'.repeat(65_536) });
  expect((await (await server.signIn()).post('/accidents', body)).status).toBe(413);
});

test('an id that is not a UUID gives 400', async () => {
  const { body } = await (await server.signIn()).delete('/accidents/42');
  expect(body.error.fields).toEqual({ id: 'INVALID' });
});

test('an unknown route gives a JSON 404', async () => {
  expect((await server.anonymous.get('/nothing')).body.error.code).toBe('NOT_FOUND');
});

test('the log holds the route pattern, the status and the duration, and nothing else', async () => {
  const { path } = await createShare(await server.signIn());
  await server.anonymous.get(`${path}?from=kakao`);
  await expect.poll(server.readLog).toContain('/r/');
  expect(JSON.parse(server.readLog().trim().split('\n').at(-1))).toEqual({
    level: 'info',
    message: 'Request',
    timestamp: expect.any(String),
    method: 'GET',
    route: '/r/:token',
    status: 200,
    durationMs: expect.any(Number),
  });
});

test('a failed query reveals its values to neither the client nor the log', async (context) => {
  const client = await server.signIn();
  const { id } = await createAccident(client);
  await server.runSql('alter table injuries add constraint refuse_all check (false)');
  context.onTestFinished(() => server.runSql('alter table injuries drop constraint refuse_all'));

  const injury = buildInjury({ monthlyIncome: 4_321_987 });
  const { body } = await client.put(`/accidents/${id}/injury`, injury);

  expect(body.error).toEqual({
    code: 'INTERNAL_ERROR',
    message: 'Internal server error',
    fields: {},
  });
  await expect.poll(server.readLog).toContain('"constraint":"refuse_all"');
  expect(server.readLog()).not.toMatch(new RegExp(`4321987|${id}`));
});
