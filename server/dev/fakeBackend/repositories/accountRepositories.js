import { RateLimiterMemory } from 'rate-limiter-flexible';
import { deleteAccidents } from './accidentRepositories.js';

export function createUserRepository(store) {
  const findById = async (id) => store.users.findLast({ id });
  return {
    findById,
    lockById: findById,
    lockByAuthId: async (authId) => store.users.findLast({ authId }),
    insert: async (user) => store.users.insert(user, [{ authId: user.authId }]),

    async update(id, changes) {
      store.users.update({ id }, changes);
      return findById(id);
    },

    async reserveSample(userId, maxSampleCount) {
      if (store.reservedSamples.filter({ userId }).length >= maxSampleCount) return false;
      store.reservedSamples.insert({ userId });
      return true;
    },

    async delete(userId) {
      deleteAccidents(store, { userId });
      store.users.delete({ id: userId });
      for (const table of [store.sessions, store.deletedAccidents, store.reservedSamples]) {
        table.delete({ userId });
      }
    },
  };
}

export function createSessionRepository({ sessions }) {
  return {
    findByTokenHash: async (tokenHash) => sessions.findLast({ tokenHash }),
    insert: async (session) => sessions.insert(session),
    setExpiry: async (tokenHash, expiresAt) => sessions.update({ tokenHash }, { expiresAt }),
    delete: async (tokenHash) => sessions.delete({ tokenHash }),
    deleteExpired: async (now) => sessions.delete(({ expiresAt }) => expiresAt <= now),
  };
}

export function createSignInCodeRepository({ signInCodes }) {
  return {
    async save(code) {
      signInCodes.delete({ identifierHash: code.identifierHash });
      signInCodes.insert(code);
    },

    async consume(hashes, now) {
      const isValid = signInCodes.findLast(hashes)?.expiresAt > now;
      if (isValid) signInCodes.delete(hashes);
      return isValid;
    },

    delete: async (identifierHash) => signInCodes.delete({ identifierHash }),
    deleteExpired: async (now) => signInCodes.delete(({ expiresAt }) => expiresAt <= now),
  };
}

export function createRateLimitRepository() {
  return {
    createLimiter: ({ maxCount, windowSeconds }) =>
      new RateLimiterMemory({ points: maxCount, duration: windowSeconds }),
  };
}
