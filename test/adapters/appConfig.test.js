import createAppConfig from '../../app.config';

function loadAppConfig(environment) {
  jest.replaceProperty(process, 'env', environment);
  return createAppConfig();
}

afterEach(() => jest.restoreAllMocks());

test.each([undefined, '', 'http://api.example.com'])(
  'a release build refuses EXPO_PUBLIC_API_URL %p',
  (url) => {
    expect(() => loadAppConfig({ NODE_ENV: 'production', EXPO_PUBLIC_API_URL: url })).toThrow(
      'EXPO_PUBLIC_API_URL',
    );
  },
);

test('a development build needs no configuration', () => {
  expect(loadAppConfig({ NODE_ENV: 'development' }).extra).toEqual({ hasGoogleMapsApiKey: false });
});

test('a Google Maps key reaches the map plugin and the map adapter', () => {
  const config = loadAppConfig({ GOOGLE_MAPS_API_KEY: 'key' });

  expect(config.plugins).toContainEqual(['react-native-maps', { androidGoogleMapsApiKey: 'key' }]);
  expect(config.extra).toEqual({ hasGoogleMapsApiKey: true });
});
