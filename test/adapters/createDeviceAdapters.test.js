import { setStringAsync } from 'expo-clipboard';
import Constants from 'expo-constants';
import * as SplashScreen from 'expo-splash-screen';
import { Platform } from 'react-native';
import { createDeviceAdapters } from '../../src/adapters/createDeviceAdapters';
import { createTestDevice } from '../support/createTestDevice';

jest.mock('@react-native-community/netinfo', () => ({ configure: jest.fn() }));
jest.mock('expo-calendar/legacy', () => ({}));
jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));
jest.mock('expo-constants', () => ({}));
jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageCode: 'ko' }, { languageCode: 'en' }],
}));
jest.mock('expo-splash-screen', () => ({ preventAutoHideAsync: jest.fn(), hide: jest.fn() }));
jest.mock('expo-sqlite', () => ({ openDatabaseSync: () => ({ execSync: jest.fn() }) }));
jest.mock('react-native-map-clustering', () => 'ClusteredMapView');
jest.mock('react-native-maps', () => ({ Marker: 'Marker' }));

function listMemberNames(adapters) {
  return Object.entries(adapters)
    .flatMap(([name, adapter]) => Object.keys(adapter).map((member) => `${name}.${member}`))
    .sort();
}

beforeEach(() => {
  Constants.expoConfig = { version: '1.2.3', hostUri: '192.168.0.7:8081', extra: {} };
});

test('has the same members as the adapters that the other tests use', async () => {
  const { apiUrl, ...adapters } = createDeviceAdapters();

  expect(listMemberNames(adapters)).toEqual(listMemberNames((await createTestDevice()).adapters));
});

test("reports the app's version and the first preferred language", () => {
  expect(createDeviceAdapters().device).toMatchObject({ appVersion: '1.2.3', languageCode: 'ko' });
});

test('keeps the splash screen visible until the app hides it', () => {
  createDeviceAdapters();

  expect(SplashScreen.preventAutoHideAsync).toHaveBeenCalled();
  expect(SplashScreen.hide).not.toHaveBeenCalled();
});

test('copies text to the clipboard', async () => {
  await createDeviceAdapters().clipboard.copyText('서울 마포구');

  expect(setStringAsync).toHaveBeenCalledWith('서울 마포구');
});

describe('apiUrl', () => {
  test('is the configured address without a trailing slash', () => {
    Constants.expoConfig.extra.apiUrl = 'https://api.example.com/';

    expect(createDeviceAdapters().apiUrl).toBe('https://api.example.com');
  });

  test('defaults to port 3000 on the development computer', () => {
    expect(createDeviceAdapters().apiUrl).toBe('http://192.168.0.7:3000');
  });

  test('names the missing variable when there is no development computer', () => {
    delete Constants.expoConfig.hostUri;

    expect(createDeviceAdapters).toThrow('EXPO_PUBLIC_API_URL');
  });
});

test.each([
  { os: 'ios', hasGoogleMapsApiKey: false, expected: true },
  { os: 'android', hasGoogleMapsApiKey: true, expected: true },
  { os: 'android', hasGoogleMapsApiKey: false, expected: false },
])(
  'map.isAvailable is $expected on $os when hasGoogleMapsApiKey is $hasGoogleMapsApiKey',
  ({ os, hasGoogleMapsApiKey, expected }) => {
    jest.replaceProperty(Platform, 'OS', os);
    Constants.expoConfig.extra = { hasGoogleMapsApiKey };

    expect(createDeviceAdapters().map.isAvailable).toBe(expected);
  },
);
