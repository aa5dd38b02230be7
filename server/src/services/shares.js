import { randomUUID } from 'node:crypto';
import { areEstimateInputsEqual } from '@jemok/domain/estimate.js';
import { calculateShareExpiry, getShareStatus } from '@jemok/domain/settlementRequest.js';
import { AppError, requireFound } from '../errors.js';
import { createToken, TOKEN_PATTERN } from '../tokens.js';
import { runAccidentTransaction } from './userTransaction.js';

/** The new link replaces the accident's active one. Replaying an `id` returns the stored link. */
export function createShare(repositories, accidentKey, { id = randomUUID(), ...fields }) {
  return runAccidentTransaction(repositories, accidentKey, async (transaction, accident) => {
    const storedShare = await transaction.shares.findById(accident.userId, id);
    if (storedShare?.accidentId === accident.id) return { share: storedShare, isCreated: false };

    const estimate = await transaction.estimates.findById(accident.id, fields.estimateId);
    if (!areEstimateInputsEqual(requireFound(estimate, 'Estimate').inputs, accident)) {
      throw new AppError('ESTIMATE_OUTDATED', 'The inputs have changed since estimateId was saved');
    }
    const now = new Date();
    await transaction.shares.revokeByAccident(accident.id, now);
    const share = await transaction.shares.insert({
      ...fields,
      id,
      accidentId: accident.id,
      token: createToken(),
      status: 'active',
      viewedAt: null,
      createdAt: now,
      expiresAt: calculateShareExpiry(now),
    });
    // The insert is a duplicate only when another accident's link has the id.
    return { share: requireFound(share, 'Share'), isCreated: true };
  });
}

export async function listShares(repositories, { userId, accidentId }) {
  return requireFound(await repositories.shares.listByAccident(userId, accidentId), 'Accident');
}

export async function revokeShare({ shares }, userId, shareId) {
  requireFound(await shares.findById(userId, shareId), 'Share');
  await shares.revokeById(shareId, new Date());
}

/** Returns null for a revoked, expired or unknown token. */
export async function findActiveShare({ shares }, token) {
  const share = TOKEN_PATTERN.test(token) ? await shares.findByToken(token) : null;
  return share && getShareStatus(share) === 'active' ? share : null;
}
