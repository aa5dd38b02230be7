import { randomUUID } from 'node:crypto';
import { listTimeSlots } from '@jemok/domain/openingHours.js';
import { canTransition, isRequestOpen } from '@jemok/domain/requestStatus.js';
import { listCareTypes, PARTNER_TYPE_BY_REQUEST_TYPE } from '@jemok/domain/sharedFields.js';
import { AppError, requireFound } from '../errors.js';
import { updateRequest } from './requestStatus.js';
import { runAccidentTransaction } from './userTransaction.js';

function requireOwnRequest(request, userId) {
  return requireFound(request?.userId === userId && request, 'Request');
}

function assertHospitalCanBook(hospital, { careType, preferredDate, timeSlot }) {
  if (!hospital.acceptsAutoInsurance) {
    throw new AppError('PARTNER_UNAVAILABLE', 'The hospital does not accept motor insurance');
  }
  if (!listCareTypes(hospital).includes(careType)) {
    throw new AppError('CARE_TYPE_NOT_OFFERED', `The hospital does not offer ${careType} care`);
  }
  if (!listTimeSlots(hospital.weeklyHours, preferredDate).includes(timeSlot)) {
    throw new AppError('TIME_SLOT_UNAVAILABLE', `${preferredDate} ${timeSlot} is not an open slot`);
  }
}

/** True when `partner` exists, is active, and is of the type that handles `requestType`. */
export function canServeRequestType(partner, requestType) {
  return Boolean(partner?.isActive) && partner.type === PARTNER_TYPE_BY_REQUEST_TYPE[requestType];
}

function assertPartnerCanServe(partner, { type, details }) {
  if (!canServeRequestType(partner, type)) {
    throw new AppError('PARTNER_UNAVAILABLE', `partnerId is not an active partner for ${type}`);
  }
  if (type === 'hospitalBooking') assertHospitalCanBook(partner, details);
}

async function createDuplicateError({ serviceRequests }, userId, { accidentId, type }) {
  // The newest such request is the pending one, even if its partner has answered it since.
  const duplicate = (await serviceRequests.listByUser(userId)).find(
    (request) => request.accidentId === accidentId && request.type === type,
  );
  return new AppError('DUPLICATE_PENDING_REQUEST', `The accident has a pending ${type} request`, {
    fields: { requestId: duplicate?.id },
  });
}

async function insertRequest(transaction, userId, { id = randomUUID(), partnerId, ...fields }) {
  const storedRequest = await transaction.serviceRequests.findById(id);
  if (storedRequest) return { request: requireOwnRequest(storedRequest, userId), isCreated: false };

  if (partnerId) assertPartnerCanServe(await transaction.partners.findById(partnerId), fields);
  const now = new Date();
  const request = await transaction.serviceRequests.insert({
    ...fields,
    id,
    userId,
    partnerId: partnerId ?? null,
    status: 'pending',
    scheduledAt: null,
    partnerNote: null,
    createdAt: now,
    updatedAt: now,
  });
  if (!request) throw await createDuplicateError(transaction, userId, fields);
  return { request, isCreated: true };
}

function notifyAssignedPartner(notifyPartner, event, { partnerId }) {
  if (partnerId) notifyPartner({ event, partnerId });
}

/** Replaying an `id` returns the stored request, even when its time slot has passed since. */
export async function createRequest({ repositories, notifyPartner }, userId, fields) {
  const accidentKey = { userId, accidentId: fields.accidentId };
  const result = await runAccidentTransaction(repositories, accidentKey, (transaction) =>
    insertRequest(transaction, userId, fields),
  );
  if (result.isCreated) notifyAssignedPartner(notifyPartner, 'created', result.request);
  return result;
}

export async function cancelRequest({ repositories, notifyPartner }, userId, requestId) {
  const cancelledRequest = await repositories.runTransaction(async (transaction) => {
    const request = await transaction.serviceRequests.lockById(requestId);
    if (!canTransition(requireOwnRequest(request, userId).status, 'cancelled')) {
      throw new AppError('REQUEST_NOT_PENDING', `The request is ${request.status}, not pending`);
    }
    return updateRequest(transaction, request, { status: 'cancelled' });
  });
  notifyAssignedPartner(notifyPartner, 'cancelled', cancelledRequest);
  return cancelledRequest;
}

/** Call it after the deletion has committed. */
export function notifyOfDeletion(notifyPartner, deletedRequests) {
  for (const request of deletedRequests.filter(isRequestOpen)) {
    notifyAssignedPartner(notifyPartner, 'deleted', request);
  }
}
