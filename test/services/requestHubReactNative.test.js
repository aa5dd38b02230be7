// SignalR picks its code path from the globals, and under Jest it would pick Node's.
import { startRequestHub } from '../../src/services/requestHub';
import { addCleanup } from '../support/cleanups';

function replaceProperty(object, name, value) {
  const descriptor = Object.getOwnPropertyDescriptor(object, name);
  Object.defineProperty(object, name, { value, configurable: true });
  addCleanup(() =>
    descriptor ? Object.defineProperty(object, name, descriptor) : delete object[name],
  );
}

/** Starts the hub with React Native's globals and a WebSocket mock that never opens. */
async function startOnReactNative() {
  jest.useFakeTimers();
  addCleanup(() => jest.useRealTimers());
  const WebSocketMock = jest.fn();
  replaceProperty(process, 'release', undefined);
  replaceProperty(global, 'WebSocket', WebSocketMock);

  const handlers = { onStatusChange: jest.fn(), onAttemptEnd: jest.fn() };
  addCleanup(startRequestHub({ apiUrl: 'https://api.test', token: 'secret', ...handlers }));
  await jest.advanceTimersByTimeAsync(0);
  return WebSocketMock;
}

test('sends the token in a header and not in the URL', async () => {
  const WebSocketMock = await startOnReactNative();

  expect(WebSocketMock).toHaveBeenCalledWith('wss://api.test/hub/requests', undefined, {
    headers: expect.objectContaining({ Authorization: 'Bearer secret' }),
  });
});

test('starts a new attempt when the socket does not open in time', async () => {
  const WebSocketMock = await startOnReactNative();

  await jest.advanceTimersByTimeAsync(16_000);

  expect(WebSocketMock).toHaveBeenCalledTimes(2);
});
