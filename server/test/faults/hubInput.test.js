// The server is a process of its own here, so an uncaught error would show as its exit.
import { once } from 'node:events';
import { request as sendHttpRequest } from 'node:http';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import WebSocket from 'ws';
import { FUZZ_SCALE, FUZZ_SEED, jsonValueArbitrary } from '../support/invalidValues.js';
import { startProductionProcess } from '../support/productionProcess.js';
import { useServer } from '../support/useServer.js';

const FUZZ_OPTIONS = { seed: FUZZ_SEED, numRuns: 100 * FUZZ_SCALE };
const HANDSHAKE = '{"protocol":"json","version":1}\u001e';
const UPGRADE_HEADERS = {
  Connection: 'Upgrade',
  Upgrade: 'websocket',
  'Sec-WebSocket-Version': '13',
  'Sec-WebSocket-Key': 'dGhlIHNhbXBsZSBub25jZQ==',
};

const recordArbitrary = fc
  .oneof(
    jsonValueArbitrary,
    fc.record({ protocol: fc.constant('json'), version: jsonValueArbitrary }),
  )
  .map((value) => `${JSON.stringify(value)}\u001e`);
const messageArbitrary = fc.oneof(fc.constant(HANDSHAKE), recordArbitrary, fc.uint8Array());

const server = useServer();

async function startHub() {
  const { url, anonymous } = await startProductionProcess(server);
  const headers = { Authorization: `Bearer ${(await server.signIn()).token}` };
  const getHealthStatus = async () => (await anonymous.get('/health')).status;
  return { hubUrl: `${url}/hub/requests`, headers, getHealthStatus };
}

/** Returns the response's status and its socket, whether or not the upgrade was accepted. */
function requestUpgrade(hubUrl, headers) {
  return new Promise((resolve, reject) => {
    const onResponse = ({ statusCode, socket }) => resolve({ status: statusCode, socket });
    sendHttpRequest(hubUrl, { agent: false, headers: { ...UPGRADE_HEADERS, ...headers } })
      .on('upgrade', onResponse)
      .on('response', onResponse)
      .on('error', reject)
      .end();
  });
}

test('generated upgrade headers never give a server error', async () => {
  const { hubUrl, headers } = await startHub();
  const nameArbitrary = fc.constantFrom('Authorization', ...Object.keys(UPGRADE_HEADERS));

  const property = fc.asyncProperty(nameArbitrary, fc.string(), async (name, value) => {
    const { status, socket } = await requestUpgrade(hubUrl, { ...headers, [name]: value });
    socket.destroy();
    expect(status).toBeLessThan(500);
  });
  await fc.assert(property, FUZZ_OPTIONS);
});

test('generated messages never end the server', async () => {
  const { hubUrl, headers, getHealthStatus } = await startHub();

  const property = fc.asyncProperty(fc.array(messageArbitrary), async (messages) => {
    const socket = new WebSocket(hubUrl, { headers });
    await once(socket, 'open');
    for (const message of messages) socket.send(message);
    socket.close();
    await once(socket, 'close');
    expect(await getHealthStatus()).toBe(200);
  });
  await fc.assert(property, FUZZ_OPTIONS);
});

test('bytes that are not WebSocket frames never end the server', async () => {
  const { hubUrl, headers, getHealthStatus } = await startHub();

  const property = fc.asyncProperty(fc.uint8Array(), async (bytes) => {
    const { socket } = await requestUpgrade(hubUrl, headers);
    await once(socket.resume().end(bytes), 'close');
    expect(await getHealthStatus()).toBe(200);
  });
  await fc.assert(property, FUZZ_OPTIONS);
});
