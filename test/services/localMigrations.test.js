import { storeSession } from '../../dev/storeSession';
import { createAccount } from '../support/createAccount';
import { createTestDevice } from '../support/createTestDevice';
import { VERSION_1_SQL } from '../support/localDatabaseVersion1';
import { startBackend } from '../support/startBackend';
import { startServices } from '../support/startServices';

test('a draft stored at version 1 reaches the server whole', async () => {
  const account = await createAccount(await startBackend());
  const device = await createTestDevice();
  device.adapters.database.execute(VERSION_1_SQL);
  await storeSession(device.adapters, account);

  await startServices(account, device);

  expect(await account.listAccidents()).toMatchObject([
    {
      description: '추돌',
      offerAmount: 1_500_000,
      excludedDeductions: ['dailyAllowance'],
      latestEstimate: { total: 2_364_000 },
    },
  ]);
});
