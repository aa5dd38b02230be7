import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { createDevConfiguration } from '../../dev/devConfiguration.js';
import { createApp } from '../../src/app.js';
import {
  FUZZ_SCALE,
  FUZZ_SEED,
  jsonValueArbitrary,
  requestChangeArbitrary,
  textArbitrary,
} from '../support/invalidValues.js';
import {
  encodeCall,
  parseCallName,
  ROUTE_CALLS,
  sendRequest,
} from '../support/routeCalls/index.js';
import { signInStaff } from '../support/staffClient.js';
import { useServer } from '../support/useServer.js';

const RUNS_PER_FIELD = 8 * FUZZ_SCALE;
const RUNS_PER_REQUEST = 12 * FUZZ_SCALE;
const TIMEOUT_MS = 120_000 * FUZZ_SCALE;

const server = useServer({ configuration: { trustedProxyCount: 1 } });

/** Returns the key path of every input of a call, such as ['json', 'details', 'name']. */
function listFieldPaths({ headers, ...inputs }) {
  const listPaths = (value) =>
    Object.entries(value).flatMap(([key, child]) => [
      [key],
      ...(typeof child === 'object' ? listPaths(child).map((path) => [key, ...path]) : []),
    ]);
  return listPaths(inputs).filter((path) => path.length > 1);
}

function replaceField(container, [key, ...restOfPath], value) {
  const child = restOfPath.length > 0 ? replaceField(container[key], restOfPath, value) : value;
  return Object.assign(Array.isArray(container) ? [] : {}, container, { [key]: child });
}

function createFieldChangeArbitrary(fieldPath) {
  const value = fieldPath[0] === 'json' ? jsonValueArbitrary : textArbitrary;
  return fc.record({ fieldPath: fc.constant(fieldPath), value });
}

function encodeChangedCall(callName, call, { fieldPath, value, urlSuffix = '', headers, body }) {
  const request = encodeCall(callName, fieldPath ? replaceField(call, fieldPath, value) : call);
  const hasNewBody = body !== undefined && request.method !== 'GET';
  return {
    method: request.method,
    path: request.path + urlSuffix,
    headers: { ...request.headers, ...headers },
    body: hasNewBody ? new Blob([body], { type: request.body?.type }) : request.body,
  };
}

test('every route of the app has a call in ROUTE_CALLS', () => {
  const configuration = createDevConfiguration({ publicUrl: server.url });
  const appRoutes = createApp({ repositories: server.repositories, configuration })
    .routes.filter(({ method }) => method !== 'ALL')
    .map(({ method, path }) => `${method} ${path}`);
  const calledRoutes = Object.keys(ROUTE_CALLS)
    .map(parseCallName)
    .map(({ method, pathPattern }) => `${method} ${pathPattern}`);
  // hubInput.test.js covers the hub.
  expect(new Set([...calledRoutes, 'GET /hub/requests'])).toEqual(new Set(appRoutes));
});

describe.each(Object.entries(ROUTE_CALLS))('%s', (callName, prepareCall) => {
  test('accepts its valid call', async () => {
    const call = await prepareCall({ ...server, operator: await signInStaff(server) });
    expect(await sendRequest(server.url, encodeCall(callName, call))).toBeLessThan(400);
  });

  test('never answers generated input with a server error', { timeout: TIMEOUT_MS }, async () => {
    const handle = { ...server, operator: await signInStaff(server) };
    let call = await prepareCall(handle);

    async function checkChange(change) {
      const request = encodeChangedCall(callName, call, change);
      const status = await sendRequest(server.url, request);
      expect(status).toBeLessThan(500);
      // An accepted write uses up its records, and a rate limit would hide the route's own code.
      if ((status < 400 && request.method !== 'GET') || status === 429) {
        await server.runSql('delete from rate_limits');
        call = await prepareCall(handle);
      }
    }

    const searches = [
      [requestChangeArbitrary, RUNS_PER_REQUEST],
      ...listFieldPaths(call).map((path) => [createFieldChangeArbitrary(path), RUNS_PER_FIELD]),
    ];
    for (const [index, [changes, numRuns]] of searches.entries()) {
      // Each field of each route gets other values from the one seed.
      const seed = FUZZ_SEED + fc.hash(`${callName} ${index}`);
      await fc.assert(fc.asyncProperty(changes, checkChange), { seed, numRuns });
    }
  });
});
