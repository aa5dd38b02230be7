// Checks that the native projects would declare exactly the permissions listed here.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';

const EXPECTED_ANDROID_PERMISSIONS = [
  'android.permission.ACCESS_COARSE_LOCATION',
  'android.permission.ACCESS_FINE_LOCATION',
  'android.permission.ACCESS_NETWORK_STATE',
  'android.permission.INTERNET',
];
const EXPECTED_IOS_USAGE_KEYS = [
  // expo-calendar's plugin writes both keys. Only iOS 16 prompts, with the second.
  'NSCalendarsFullAccessUsageDescription',
  'NSCalendarsUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  // Never requested; see app.config.js.
  'NSMotionUsageDescription',
];

/** Gradle merges the manifest of each native library into the app's. */
function listLibraryPermissions() {
  const { packages } = JSON.parse(readFileSync('package-lock.json', 'utf8'));
  return Object.keys(packages)
    .filter((directory) => directory && !packages[directory].dev)
    .map((directory) => `${directory}/android/src/main/AndroidManifest.xml`)
    .filter(existsSync)
    .flatMap((file) => [
      ...readFileSync(file, 'utf8').matchAll(/<uses-permission[^>]*name="(.+?)"/g),
    ])
    .map((match) => match[1]);
}

function listAndroidPermissions(manifest) {
  const permissions = new Set(listLibraryPermissions());
  for (const { $: attributes } of manifest['uses-permission']) {
    if (attributes['tools:node'] === 'remove') permissions.delete(attributes['android:name']);
    else permissions.add(attributes['android:name']);
  }
  return [...permissions].sort();
}

const config = JSON.parse(
  execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], { encoding: 'utf8' }),
);
const { android, ios } = config._internal.modResults;
const { manifest } = android.manifest;
const iosUsageKeys = Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));

assert.deepEqual(listAndroidPermissions(manifest), EXPECTED_ANDROID_PERMISSIONS);
assert.deepEqual(iosUsageKeys.sort(), EXPECTED_IOS_USAGE_KEYS);
assert.equal(manifest.application[0].$['android:allowBackup'], 'false');
console.log('The Android and iOS permissions are the expected ones.');
