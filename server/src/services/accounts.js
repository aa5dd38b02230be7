import { randomUUID } from 'node:crypto';
import { AppError } from '../errors.js';
import { notifyOfDeletion } from './serviceRequests.js';
import { startSession } from './sessions.js';
import { getIdentifier } from './signInCodeService.js';
import { requireUser, runUserTransaction } from './userTransaction.js';

function createAccount(transaction, contact, healthDataConsent) {
  if (!healthDataConsent) {
    throw new AppError('HEALTH_DATA_CONSENT_REQUIRED', 'A new account needs healthDataConsent');
  }
  const now = new Date();
  return transaction.users.insert({
    id: randomUUID(),
    authId: getIdentifier(contact),
    phone: contact.phone ?? null,
    email: contact.email ?? null,
    name: null,
    contactPhone: null,
    locationConsent: false,
    healthDataConsentAt: now,
    createdAt: now,
  });
}

/** Starts a session for a contact whose code was correct, creating the account on first use. */
export async function signIn(transaction, { contact, healthDataConsent }) {
  const user =
    (await transaction.users.lockByAuthId(getIdentifier(contact))) ??
    (await createAccount(transaction, contact, healthDataConsent));
  return { token: await startSession(transaction, user.id), user };
}

export function updateProfile(repositories, userId, changes) {
  return runUserTransaction(repositories, userId, (transaction, user) =>
    Object.keys(changes).length > 0 ? transaction.users.update(userId, changes) : user,
  );
}

export async function deleteAccount({ repositories, signInCodeService, notifyPartner }, userId) {
  const requests = await repositories.runTransaction(async (transaction) => {
    // A sign-in locks the code and then the user. The reverse order here would deadlock with it.
    const { authId } = requireUser(await transaction.users.findById(userId));
    await signInCodeService.discardCode(transaction, authId);
    requireUser(await transaction.users.lockById(userId));

    const deletedRequests = await transaction.serviceRequests.listByUser(userId);
    await transaction.users.delete(userId);
    await transaction.events.publish({ type: 'accountDeleted', userId });
    return deletedRequests;
  });
  notifyOfDeletion(notifyPartner, requests);
}
