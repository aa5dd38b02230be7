import { migrateLocalDatabase } from '../src/services/localMigrations';
import { openLocalTable } from '../src/services/localTable';

/** Stores what a sign-in leaves on a phone, so that a test can start the app signed in. */
export async function storeSession({ database, secureStore }, { token, user }) {
  migrateLocalDatabase(database);
  openLocalTable(database, 'user_values').setValue('user', user);
  await secureStore.setItem('sessionToken', token);
}
