// In-memory twins of src/repositories, which documents the methods. test/repositories runs one
// contract on both.
import {
  createAccidentRepository,
  createEstimateRepository,
  createServiceRequestRepository,
  createShareRepository,
} from './accidentRepositories.js';
import {
  createRateLimitRepository,
  createSessionRepository,
  createSignInCodeRepository,
  createUserRepository,
} from './accountRepositories.js';
import { INITIAL_RATE_TABLE } from './initialRateTable.js';
import {
  createCaseSampleRepository,
  createPartnerRepository,
  createRateTableRepository,
} from './referenceRepositories.js';
import { createSnapshot, createStore } from './store.js';

export function createMemoryRepositories({ store = createStore(), onEvent = () => {} } = {}) {
  store.rateTables.insert(INITIAL_RATE_TABLE);

  const transaction = {
    accidents: createAccidentRepository(store),
    caseSamples: createCaseSampleRepository(store),
    estimates: createEstimateRepository(store),
    events: { publish: async (event) => store.unpublishedEvents.insert(event) },
    health: { checkConnection: async () => {} },
    partners: createPartnerRepository(store),
    rateLimits: createRateLimitRepository(),
    rateTables: createRateTableRepository(store),
    serviceRequests: createServiceRequestRepository(store),
    sessions: createSessionRepository(store),
    shares: createShareRepository(store),
    signInCodes: createSignInCodeRepository(store),
    users: createUserRepository(store),
    runTransaction: (callback) => callback(transaction),
  };

  async function commitOrRollBack(callback) {
    const restoreSnapshot = createSnapshot(store);
    try {
      const result = await callback(transaction);
      for (const event of store.unpublishedEvents.delete({})) onEvent(event);
      return result;
    } catch (error) {
      restoreSnapshot();
      throw error;
    }
  }

  // Transactions run one at a time, which stands in for row locks.
  let queue = Promise.resolve();

  function runTransaction(callback) {
    const result = queue.then(() => commitOrRollBack(callback));
    queue = result.catch(() => {});
    return result;
  }

  return { ...transaction, runTransaction };
}
