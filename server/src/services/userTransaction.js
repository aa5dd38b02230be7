import { AppError, requireFound } from '../errors.js';

/**
 * Runs `callback(transaction, user)` while holding the user's row lock. One user's writes therefore
 * run one at a time, which makes replays and per-account limits free of races.
 */
export function runUserTransaction(repositories, userId, callback) {
  return repositories.runTransaction(async (transaction) => {
    const user = requireUser(await transaction.users.lockById(userId));
    return callback(transaction, user);
  });
}

/** The account can be deleted between a request's session check and its next query. */
export function requireUser(user) {
  if (!user) throw new AppError('UNAUTHORIZED', 'The account no longer exists');
  return user;
}

/** Runs `callback(transaction, accident)` under the user's lock, if the user owns the accident. */
export function runAccidentTransaction(repositories, { userId, accidentId }, callback) {
  return runUserTransaction(repositories, userId, async (transaction) => {
    const accident = await transaction.accidents.findById(userId, accidentId);
    return callback(transaction, requireFound(accident, 'Accident'));
  });
}
