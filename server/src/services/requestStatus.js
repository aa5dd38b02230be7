import { canTransition } from '@jemok/domain/requestStatus.js';
import { AppError, requireFound } from '../errors.js';

/** Writes `changes` to a request that `transaction` has locked, and tells its owner. */
export async function updateRequest(transaction, lockedRequest, changes) {
  // The app ignores an event that is not newer, so updatedAt must advance even if the clock has not.
  const updatedAt = new Date(Math.max(Date.now(), lockedRequest.updatedAt.getTime() + 1));
  const request = await transaction.serviceRequests.update(lockedRequest.id, {
    ...changes,
    updatedAt,
  });
  await transaction.events.publish({
    type: 'requestStatusChanged',
    userId: request.userId,
    change: { id: request.id, status: request.status, updatedAt: updatedAt.toISOString() },
  });
  return request;
}

/**
 * Makes one transition, or moves the time of a scheduled request. An omitted `partnerNote` keeps
 * the stored one. The caller checks who may do so.
 */
export function changeRequestStatus(repositories, requestId, { status, scheduledAt, partnerNote }) {
  return repositories.runTransaction(async (transaction) => {
    const request = requireFound(await transaction.serviceRequests.lockById(requestId), 'Request');
    const isScheduling = status === 'scheduled';
    const isRescheduling = isScheduling && request.status === 'scheduled';
    if (!isRescheduling && !canTransition(request.status, status)) {
      throw new AppError('INVALID_TRANSITION', `Cannot move from ${request.status} to ${status}`);
    }
    if (isScheduling && !scheduledAt) {
      throw new AppError('INVALID_INPUT', 'Status scheduled requires scheduledAt', {
        fields: { scheduledAt: 'REQUIRED' },
      });
    }
    return updateRequest(transaction, request, {
      status,
      scheduledAt: isScheduling ? scheduledAt : request.scheduledAt,
      partnerNote: partnerNote === undefined ? request.partnerNote : partnerNote,
    });
  });
}
