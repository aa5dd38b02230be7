import { EventEmitter } from 'node:events';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { createRequestHub } from '../../src/hub/requestHub.js';

const PING = '{"type":6}\u001e';
let socket;

beforeEach(() => {
  vi.useFakeTimers();
  socket = Object.assign(new EventEmitter(), { send: vi.fn(), terminate: vi.fn() });
  createRequestHub().addConnection(socket, { userId: 'user', tokenHash: 'hash' });
  socket.emit('message', '{"protocol":"json","version":1}\u001e');
});

afterEach(() => {
  vi.useRealTimers();
});

test('pings every 15 seconds', () => {
  vi.advanceTimersByTime(30_000);
  expect(socket.send.mock.calls.flat()).toEqual(['{}\u001e', PING, PING]);
});

test('drops a client that has been silent for a minute', () => {
  vi.advanceTimersByTime(60_000);
  expect(socket.terminate).toHaveBeenCalled();
});

test('keeps a client that pings', () => {
  setInterval(() => socket.emit('message', PING), 15_000);
  vi.advanceTimersByTime(600_000);
  expect(socket.terminate).not.toHaveBeenCalled();
});
