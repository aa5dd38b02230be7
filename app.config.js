const englishTexts = require('./assets/locales/en.json').ios;
const { version } = require('./package.json');

const APPLICATION_ID = 'kr.jemok.app';
const NAVY = '#1E3A5F';
const SAND = '#F7F0E4';

const baseConfig = {
  name: 'Jemok',
  slug: 'jemok',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  backgroundColor: SAND,
  icon: './assets/icon.png',
  locales: { en: './assets/locales/en.json', ko: './assets/locales/ko.json' },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      CFBundleAllowMixedLocalizations: true,
      // Plain HTTP is allowed only on the local network, for development builds.
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
  },
  android: {
    package: APPLICATION_ID,
    // The local database holds health data.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon-monochrome.png',
      backgroundColor: NAVY,
    },
    // Added by Expo's template or by a library, and never used.
    blockedPermissions: [
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.READ_CALENDAR',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.USE_BIOMETRIC',
      'android.permission.USE_FINGERPRINT',
      'android.permission.VIBRATE',
      'android.permission.WRITE_CALENDAR',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
};

const basePlugins = [
  [
    'expo-splash-screen',
    { image: './assets/splash-icon.png', imageWidth: 120, backgroundColor: NAVY },
  ],
  ['expo-localization', { supportedLocales: ['en', 'ko'] }],
  [
    'expo-location',
    {
      locationWhenInUsePermission: englishTexts.NSLocationWhenInUseUsageDescription,
      locationAlwaysAndWhenInUsePermission: false,
      locationAlwaysPermission: false,
      // Never requested, but App Store Connect rejects a build that links CoreMotion without it.
      motionUsagePermission: englishTexts.NSMotionUsageDescription,
    },
  ],
  [
    'expo-calendar',
    { calendarPermission: englishTexts.NSCalendarsUsageDescription, remindersPermission: false },
  ],
  ['expo-secure-store', { faceIDPermission: false }],
];

// A function, because Expo first loads this file before it sets NODE_ENV and reads .env.
module.exports = function createAppConfig() {
  const isRelease = process.env.NODE_ENV === 'production';
  const apiUrl = process.env.EXPO_PUBLIC_API_URL;
  if (isRelease && !apiUrl?.startsWith('https://')) {
    throw new Error('A release build needs EXPO_PUBLIC_API_URL, the https:// address of the API.');
  }
  const androidGoogleMapsApiKey = process.env.GOOGLE_MAPS_API_KEY;
  return {
    ...baseConfig,
    plugins: [...basePlugins, ['react-native-maps', { androidGoogleMapsApiKey }]],
    // Not inlined from process.env: Metro's cache would keep the address of an earlier build.
    extra: { apiUrl, hasGoogleMapsApiKey: Boolean(androidGoogleMapsApiKey) },
  };
};
