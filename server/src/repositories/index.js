import { createAccidentRepository } from './accidentRepository.js';
import { createCaseSampleRepository } from './caseSampleRepository.js';
import { createEstimateRepository } from './estimateRepository.js';
import { createEventRepository } from './eventRepository.js';
import { createHealthRepository } from './healthRepository.js';
import { createPartnerRepository } from './partnerRepository.js';
import { createRateLimitRepository } from './rateLimitRepository.js';
import { createRateTableRepository } from './rateTableRepository.js';
import { createServiceRequestRepository } from './serviceRequestRepository.js';
import { createSessionRepository } from './sessionRepository.js';
import { createShareRepository } from './shareRepository.js';
import { createSignInCodeRepository } from './signInCodeRepository.js';
import { createUserRepository } from './userRepository.js';

/**
 * `find` and `lock` methods return null for a missing row, and `insert` returns null for a
 * duplicate. A lock lasts until the end of the transaction.
 * @param database A Drizzle instance on the pool, or on one transaction's connection.
 */
export function createRepositories(database) {
  return {
    accidents: createAccidentRepository(database),
    caseSamples: createCaseSampleRepository(database),
    estimates: createEstimateRepository(database),
    events: createEventRepository(database),
    health: createHealthRepository(database),
    partners: createPartnerRepository(database),
    rateLimits: createRateLimitRepository(database),
    rateTables: createRateTableRepository(database),
    serviceRequests: createServiceRequestRepository(database),
    sessions: createSessionRepository(database),
    shares: createShareRepository(database),
    signInCodes: createSignInCodeRepository(database),
    users: createUserRepository(database),
  };
}
