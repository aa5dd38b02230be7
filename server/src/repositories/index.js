import { createAccidentRepository } from './accidentRepository.js';
import { createAuditEventRepository } from './auditEventRepository.js';
import { createCaseSampleRepository } from './caseSampleRepository.js';
import { createEstimateRepository } from './estimateRepository.js';
import { createEventRepository } from './eventRepository.js';
import { createHealthRepository } from './healthRepository.js';
import { createPartnerDirectoryRepository } from './partnerDirectoryRepository.js';
import { createPartnerImportRepository } from './partnerImportRepository.js';
import { createPartnerRepository } from './partnerRepository.js';
import { createRateLimitRepository } from './rateLimitRepository.js';
import { createRateTableHistoryRepository } from './rateTableHistoryRepository.js';
import { createRateTableRepository } from './rateTableRepository.js';
import { createRequestQueueRepository } from './requestQueueRepository.js';
import { createServiceRequestRepository } from './serviceRequestRepository.js';
import { createSessionRepository } from './sessionRepository.js';
import { createShareRepository } from './shareRepository.js';
import { createSignInCodeRepository } from './signInCodeRepository.js';
import { createStaffRepository } from './staffRepository.js';
import { createStaffSessionRepository } from './staffSessionRepository.js';
import { createUserRepository } from './userRepository.js';

/**
 * `find` and `lock` methods return null for a missing row, and `insert` returns null for a
 * duplicate. A lock lasts until the end of the transaction.
 * @param database A Drizzle instance on the pool, or on one transaction's connection.
 */
export function createRepositories(database) {
  return {
    accidents: createAccidentRepository(database),
    auditEvents: createAuditEventRepository(database),
    caseSamples: createCaseSampleRepository(database),
    estimates: createEstimateRepository(database),
    events: createEventRepository(database),
    health: createHealthRepository(database),
    partnerDirectory: createPartnerDirectoryRepository(database),
    partnerImports: createPartnerImportRepository(database),
    partners: createPartnerRepository(database),
    rateLimits: createRateLimitRepository(database),
    rateTableHistory: createRateTableHistoryRepository(database),
    rateTables: createRateTableRepository(database),
    requestQueue: createRequestQueueRepository(database),
    serviceRequests: createServiceRequestRepository(database),
    sessions: createSessionRepository(database),
    shares: createShareRepository(database),
    signInCodes: createSignInCodeRepository(database),
    staff: createStaffRepository(database),
    staffSessions: createStaffSessionRepository(database),
    users: createUserRepository(database),
  };
}
