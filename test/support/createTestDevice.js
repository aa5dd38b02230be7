import { randomUUID } from 'node:crypto';
import { createSqlJsDatabase, openSqlJsConnection } from '../../dev/adapters/sqlJsDatabase';
import { TestMap } from './TestMap';

export const MAPO_POSITION = { lat: 37.5549, lng: 126.9239 };

function createSecureStore(items) {
  return {
    getItem: jest.fn(async (key) => items.get(key) ?? null),
    setItem: jest.fn(async (key, value) => void items.set(key, value)),
    deleteItem: jest.fn(async (key) => void items.delete(key)),
  };
}

function createLocation(state) {
  return {
    getPermission: jest.fn(async () => state.locationPermission),
    requestPermission: jest.fn(async () => {
      const canPrompt = ['undetermined', 'denied'].includes(state.locationPermission);
      if (canPrompt) state.locationPermission = state.locationPromptResult;
      return state.locationPermission;
    }),
    getPosition: jest.fn(async () => state.position),
  };
}

/**
 * An in-memory phone whose storage outlives a launch of the app. Every adapter method except the
 * database's is a Jest mock, and the location fields of `state` can be reassigned at any time.
 */
export async function createTestDevice({
  languageCode = 'en',
  isOnline = true,
  locationPermission = 'undetermined',
  locationPromptResult = 'granted',
  position = MAPO_POSITION,
  isMapAvailable = true,
} = {}) {
  const state = { isOnline, locationPermission, locationPromptResult, position };
  const secureItems = new Map();
  const networkListeners = new Set();

  const adapters = {
    device: { appVersion: '1.0.0', languageCode, createId: randomUUID },
    database: createSqlJsDatabase(await openSqlJsConnection()),
    secureStore: createSecureStore(secureItems),
    network: {
      subscribe: jest.fn((listener) => {
        networkListeners.add(listener);
        listener(state.isOnline);
        return () => networkListeners.delete(listener);
      }),
    },
    location: createLocation(state),
    share: { shareText: jest.fn(async () => {}) },
    clipboard: { copyText: jest.fn(async () => {}) },
    calendar: { addEvent: jest.fn(async () => {}) },
    linking: { dialPhone: jest.fn(async () => {}), openSettings: jest.fn(async () => {}) },
    map: { isAvailable: isMapAvailable, PartnerMap: TestMap },
    splashScreen: { hide: jest.fn() },
  };

  function setOnline(nextIsOnline) {
    state.isOnline = nextIsOnline;
    networkListeners.forEach((listener) => listener(nextIsOnline));
  }

  return { adapters, state, secureItems, setOnline };
}
