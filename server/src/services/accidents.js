import { randomUUID } from 'node:crypto';
import { ACCIDENT_DEFAULTS } from '@jemok/domain/accident.js';
import { MAX_ACCIDENTS_PER_ACCOUNT } from '@jemok/domain/limits.js';
import { AppError, requireFound } from '../errors.js';
import { notifyOfDeletion } from './serviceRequests.js';
import { runAccidentTransaction, runUserTransaction } from './userTransaction.js';

/** Replaying an `id` returns the stored accident unchanged. */
export function createAccident(repositories, userId, { id = randomUUID(), ...fields }) {
  return runUserTransaction(repositories, userId, async ({ accidents }) => {
    const storedAccident = await accidents.findById(userId, id);
    if (storedAccident) return { accident: storedAccident, isCreated: false };

    if (await accidents.isDeleted(userId, id)) {
      throw new AppError('NOT_FOUND', 'Accident was deleted');
    }
    if ((await accidents.countByUser(userId)) >= MAX_ACCIDENTS_PER_ACCOUNT) {
      const message = `An account holds at most ${MAX_ACCIDENTS_PER_ACCOUNT} accidents`;
      throw new AppError('ACCIDENT_LIMIT_REACHED', message);
    }
    const now = new Date();
    const accident = await accidents.insert({
      ...ACCIDENT_DEFAULTS,
      ...fields,
      id,
      userId,
      createdAt: now,
      updatedAt: now,
    });
    // The insert is a duplicate only when another user owns the id.
    return { accident: requireFound(accident, 'Accident'), isCreated: true };
  });
}

export async function updateAccident(repositories, { userId, accidentId }, changes) {
  const accident = await repositories.accidents.update(userId, accidentId, {
    ...changes,
    updatedAt: new Date(),
  });
  return requireFound(accident, 'Accident');
}

export function saveInjury(repositories, accidentKey, injury) {
  return runAccidentTransaction(repositories, accidentKey, (transaction, accident) =>
    transaction.accidents.saveInjury({ accidentId: accident.id, ...injury }),
  );
}

export async function deleteAccident({ repositories, notifyPartner }, accidentKey) {
  const { userId, accidentId } = accidentKey;
  const requests = await runAccidentTransaction(repositories, accidentKey, async (transaction) => {
    const userRequests = await transaction.serviceRequests.listByUser(userId);
    await transaction.accidents.delete(userId, accidentId);
    return userRequests.filter((request) => request.accidentId === accidentId);
  });
  notifyOfDeletion(notifyPartner, requests);
}
