import { AppError } from '../errors.js';
import { createToken, hashToken } from '../tokens.js';

const DAY_MS = 86_400_000;
const IDLE_LIFETIME_MS = 90 * DAY_MS;
// Renewing at most once a day keeps ordinary reads free of writes.
const RENEWAL_INTERVAL_MS = DAY_MS;

/** Returns the new session's token, of which only the hash is stored. */
export async function startSession(repositories, userId) {
  const token = createToken();
  await repositories.sessions.insert({
    tokenHash: hashToken(token),
    userId,
    expiresAt: new Date(Date.now() + IDLE_LIFETIME_MS),
  });
  return token;
}

export async function authenticateSession(repositories, token) {
  const now = Date.now();
  const session = token && (await repositories.sessions.findByTokenHash(hashToken(token)));
  if (!session || session.expiresAt <= now) {
    throw new AppError('UNAUTHORIZED', 'The bearer token is missing, revoked or expired');
  }
  const renewedExpiry = new Date(now + IDLE_LIFETIME_MS);
  if (renewedExpiry - session.expiresAt > RENEWAL_INTERVAL_MS) {
    await repositories.sessions.setExpiry(session.tokenHash, renewedExpiry);
  }
  return session;
}

export function endSession(repositories, { userId, tokenHash }) {
  return repositories.runTransaction(async (transaction) => {
    await transaction.sessions.delete(tokenHash);
    await transaction.events.publish({ type: 'sessionEnded', userId, tokenHash });
  });
}
