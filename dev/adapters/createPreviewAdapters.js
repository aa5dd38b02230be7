import { setStringAsync } from 'expo-clipboard';
import { browserLocation } from './browserLocation';
import { PreviewMap } from './map/PreviewMap';
import { openStoredDatabase } from './storedDatabase';

const secureStore = {
  getItem: async (key) => localStorage.getItem(`secureStore.${key}`),
  setItem: async (key, value) => localStorage.setItem(`secureStore.${key}`, value),
  deleteItem: async (key) => localStorage.removeItem(`secureStore.${key}`),
};

const network = {
  subscribe(listener) {
    const notifyListener = () => listener(navigator.onLine);
    window.addEventListener('online', notifyListener);
    window.addEventListener('offline', notifyListener);
    queueMicrotask(notifyListener);
    return () => {
      window.removeEventListener('online', notifyListener);
      window.removeEventListener('offline', notifyListener);
    };
  },
};

/** @param onDeviceCall receives `(name, argument)` for each call that a phone's system handles. */
export async function createPreviewAdapters({ apiUrl, onDeviceCall }) {
  function reportCalls(name, implementation) {
    return async (argument) => {
      await onDeviceCall(name, argument);
      return implementation?.(argument);
    };
  }

  return {
    apiUrl,
    device: {
      appVersion: 'preview',
      languageCode: new Intl.Locale(navigator.language).language,
      createId: () => crypto.randomUUID(),
    },
    database: await openStoredDatabase(),
    secureStore,
    network,
    location: {
      getPermission: reportCalls('getPermission', browserLocation.getPermission),
      requestPermission: reportCalls('requestPermission', browserLocation.requestPermission),
      getPosition: reportCalls('getPosition', browserLocation.getPosition),
    },
    share: { shareText: reportCalls('shareText') },
    clipboard: { copyText: reportCalls('copyText', setStringAsync) },
    calendar: { addEvent: reportCalls('addEvent') },
    linking: { dialPhone: reportCalls('dialPhone'), openSettings: reportCalls('openSettings') },
    map: { isAvailable: true, PartnerMap: PreviewMap },
    splashScreen: { hide() {} },
  };
}
