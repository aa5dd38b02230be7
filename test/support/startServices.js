import { storeSession } from '../../dev/storeSession';
import { createServices } from '../../src/services/createServices';
import { addCleanup } from './cleanups';
import { createTestDevice } from './createTestDevice';

/** Starts the app's services for `account`, without screens. Pass `device` again to restart. */
export async function startServices(account, device) {
  if (!device) {
    device = await createTestDevice();
    await storeSession(device.adapters, account);
  }
  const services = createServices({ ...device.adapters, apiUrl: account.backend.url });
  await services.session.restoreSession();
  services.sync.startSync();
  addCleanup(services.sync.stopSync);
  await services.sync.syncRecords();
  return { ...services, device };
}
