import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { getLocales } from 'expo-localization';

export function createDevice() {
  return {
    appVersion: Constants.expoConfig.version,
    languageCode: getLocales()[0].languageCode,
    createId: randomUUID,
  };
}
