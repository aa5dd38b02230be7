import NetInfo from '@react-native-community/netinfo';
import { createNetwork } from '../../src/adapters/network';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

test("turns off NetInfo's reachability requests", () => {
  createNetwork();

  const [{ reachabilityShouldRun }] = NetInfo.configure.mock.lastCall;
  expect(reachabilityShouldRun()).toBe(false);
});

test.each([
  { isConnected: true, expected: true },
  { isConnected: false, expected: false },
  { isConnected: null, expected: true },
])('reports isConnected $isConnected as $expected', ({ isConnected, expected }) => {
  const listener = jest.fn();
  createNetwork().subscribe(listener);

  const [emitState] = NetInfo.addEventListener.mock.lastCall;
  emitState({ isConnected, isInternetReachable: false });

  expect(listener).toHaveBeenCalledWith(expected);
});

test("subscribe returns NetInfo's unsubscribe function", () => {
  const unsubscribe = jest.fn();
  NetInfo.addEventListener.mockReturnValue(unsubscribe);

  expect(createNetwork().subscribe(jest.fn())).toBe(unsubscribe);
});
