import { beforeEach, expect, test } from 'vitest';
import { dumpDatabase } from '../support/databaseDump.js';
import {
  buildAccident,
  buildInjury,
  buildRequest,
  buildShare,
  createRequest,
  createShare,
} from '../support/factories.js';
import { useServer } from '../support/useServer.js';

const server = useServer();
let client, own, foreign;

async function createRecords(owner) {
  const { id: shareId, accidentId, estimateId } = await createShare(owner);
  const { id: requestId } = await createRequest(owner, { accidentId });
  return { accidentId, estimateId, shareId, requestId, path: `/accidents/${accidentId}` };
}

beforeEach(async () => {
  client = await server.signIn();
  own = await createRecords(client);
  foreign = await createRecords(await server.signIn());
});

const CALLS = {
  'create with its accident id': () =>
    client.post('/accidents', buildAccident({ id: foreign.accidentId })),
  'edit its accident': () => client.patch(foreign.path, { faultPct: 99 }),
  'delete its accident': () => client.delete(foreign.path),
  'replace its injury': () => client.put(`${foreign.path}/injury`, buildInjury({ grade: 1 })),
  'estimate its accident': () => client.post(`${foreign.path}/estimates`, {}),
  'list its links': () => client.get(`${foreign.path}/shares`),
  'revoke its link': () => client.delete(`/share/${foreign.shareId}`),
  'share its accident': () =>
    client.post(`${foreign.path}/share`, buildShare({ estimateId: foreign.estimateId })),
  'share its estimate': () =>
    client.post(`${own.path}/share`, buildShare({ estimateId: foreign.estimateId })),
  'share with its link id': () =>
    client.post(
      `${own.path}/share`,
      buildShare({ id: foreign.shareId, estimateId: own.estimateId }),
    ),
  'request for its accident': () =>
    client.post('/requests', buildRequest({ type: 'rental', accidentId: foreign.accidentId })),
  'request with its request id': () =>
    client.post('/requests', buildRequest({ id: foreign.requestId, accidentId: own.accidentId })),
  'cancel its request': () => client.post(`/requests/${foreign.requestId}/cancel`),
};

test.each(Object.keys(CALLS))('another account: %s gives 404 and changes nothing', async (name) => {
  const dumpBefore = await dumpDatabase(server);
  expect((await CALLS[name]()).status).toBe(404);
  expect(await dumpDatabase(server)).toEqual(dumpBefore);
});

test("lists hold only the user's own records", async () => {
  expect((await client.get('/accidents')).body.accidents).toMatchObject([{ id: own.accidentId }]);
  expect((await client.get('/requests')).body.requests).toMatchObject([{ id: own.requestId }]);
});

test('a userId in a body cannot move an accident to another account', async () => {
  const { user } = await server.signIn();
  expect((await client.patch(own.path, { userId: user.id })).body.userId).toBe(client.user.id);
});
