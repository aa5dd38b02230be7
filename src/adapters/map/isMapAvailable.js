import Constants from 'expo-constants';
import { Platform } from 'react-native';

/** iOS uses Apple Maps, which needs no key. Android crashes on mounting a map without one. */
export function isMapAvailable() {
  return Platform.OS === 'ios' || Constants.expoConfig.extra.hasGoogleMapsApiKey;
}
