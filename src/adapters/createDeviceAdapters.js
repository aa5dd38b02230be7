import { setStringAsync } from 'expo-clipboard';
import * as SplashScreen from 'expo-splash-screen';
import { getApiUrl } from './apiUrl';
import { calendar } from './calendar';
import { openDatabase } from './database';
import { createDevice } from './device';
import { linking } from './linking';
import { location } from './location';
import { isMapAvailable } from './map/isMapAvailable';
import { PartnerMap } from './map/PartnerMap';
import { createNetwork } from './network';
import { secureStore } from './secureStore';
import { share } from './share';

/** Call before the first render: the splash screen then stays until `splashScreen.hide()`. */
export function createDeviceAdapters() {
  SplashScreen.preventAutoHideAsync();
  return {
    apiUrl: getApiUrl(),
    device: createDevice(),
    database: openDatabase(),
    secureStore,
    network: createNetwork(),
    location,
    share,
    clipboard: { copyText: (text) => setStringAsync(text) },
    calendar,
    linking,
    map: { isAvailable: isMapAvailable(), PartnerMap },
    splashScreen: { hide: SplashScreen.hide },
  };
}
