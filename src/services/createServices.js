import { createConnectionStore } from '../stores/connectionStore';
import { createConsentStore } from '../stores/consentStore';
import { createSessionStore } from '../stores/sessionStore';
import { createToastStore } from '../stores/toastStore';
import { createApiClient } from './apiClient';
import { createLocalAccidents } from './localAccidents';
import { migrateLocalDatabase } from './localMigrations';
import { openLocalTable } from './localTable';
import { createLocationService } from './locationService';
import { createQueryClient } from './queryClient';
import { createSessionService } from './sessionService';
import { createSyncService } from './syncService';

/** Builds everything below the hooks from the adapters that the entry point chose. */
export function createServices(adapters) {
  const { apiUrl, database, device, secureStore } = adapters;

  migrateLocalDatabase(database);
  const accidentTable = openLocalTable(database, 'accidents');
  const userValues = openLocalTable(database, 'user_values');
  const deviceValues = openLocalTable(database, 'device_values');

  const sessionStore = createSessionStore();
  const connectionStore = createConnectionStore();
  const consentStore = createConsentStore(userValues);

  const api = createApiClient({
    baseUrl: apiUrl,
    getToken: () => sessionStore.getState().token,
    onUnauthorized: () => session.expireSession(),
    onReachabilityChange: (isServerReachable) => connectionStore.setState({ isServerReachable }),
  });

  function wipeUserData() {
    accidentTable.clearValues();
    userValues.clearValues();
  }

  const session = createSessionService({
    api,
    secureStore,
    sessionStore,
    connectionStore,
    userValues,
    wipeUserData,
  });
  const localAccidents = createLocalAccidents({
    table: accidentTable,
    userValues,
    createId: device.createId,
  });

  return {
    adapters,
    api,
    queryClient: createQueryClient(),
    userValues,
    deviceValues,
    localAccidents,
    session,
    sync: createSyncService({ api, localAccidents, userValues, connectionStore }),
    location: createLocationService({ api, adapters, consentStore, userValues }),
    sessionStore,
    connectionStore,
    consentStore,
    toastStore: createToastStore(),
  };
}
