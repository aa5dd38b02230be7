import createAppConfig from '../../app.config';

// Jest gives each test file its own copy of process.env.
function loadAppConfig(environment) {
  delete process.env.EXPO_PUBLIC_API_URL;
  delete process.env.GOOGLE_MAPS_API_KEY;
  Object.assign(process.env, environment);
  return createAppConfig();
}

test.each([undefined, '', 'http://api.example.com'])(
  'a release build refuses EXPO_PUBLIC_API_URL %p',
  (url) => {
    expect(() => loadAppConfig({ NODE_ENV: 'production', EXPO_PUBLIC_API_URL: url })).toThrow(
      'EXPO_PUBLIC_API_URL',
    );
  },
);

test('a release build carries EXPO_PUBLIC_API_URL', () => {
  const apiUrl = 'https://api.example.com';

  const config = loadAppConfig({ NODE_ENV: 'production', EXPO_PUBLIC_API_URL: apiUrl });

  expect(config.extra.apiUrl).toBe(apiUrl);
});

test('a development build needs no configuration', () => {
  expect(loadAppConfig({ NODE_ENV: 'development' }).extra).toEqual({ hasGoogleMapsApiKey: false });
});

test('a Google Maps key reaches the map plugin and the map adapter', () => {
  const config = loadAppConfig({ NODE_ENV: 'development', GOOGLE_MAPS_API_KEY: 'key' });

  expect(config.plugins).toContainEqual(['react-native-maps', { androidGoogleMapsApiKey: 'key' }]);
  expect(config.extra).toEqual({ hasGoogleMapsApiKey: true });
});
