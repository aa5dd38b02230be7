// What staff do with a request. Each change commits together with its audit event.
import {
  clockTimeSchema,
  createRequiredTextSchema,
  createTextSchema,
  dateSchema,
} from '@jemok/domain/fieldSchemas.js';
import { addToDate, getKoreaDate, toKoreaDateTime } from '@jemok/domain/koreaTime.js';
import { MAX_NOTE_LENGTH } from '@jemok/domain/limits.js';
import { AppError, requireFound } from '../errors.js';
import { parseFields } from './parseFields.js';
import { changeRequestStatus, updateRequest } from './requestStatus.js';
import { canServeRequestType } from './serviceRequests.js';
import { isOperator } from './staffAccounts.js';

const REQUEST_CHANGED = { problems: [{ code: 'REQUEST_CHANGED' }] };

const SCHEDULE_ANSWER = {
  schemas: {
    date: dateSchema
      .refine((date) => date >= getKoreaDate(), 'DATE_IN_PAST')
      .refine((date) => date <= addToDate(getKoreaDate(), { years: 1 }), 'DATE_TOO_FAR'),
    time: clockTimeSchema,
    note: createTextSchema(MAX_NOTE_LENGTH),
  },
  createChange: ({ date, time, note }) => ({
    status: 'scheduled',
    scheduledAt: toKoreaDateTime(`${date}T${time}`).toJSDate(),
    partnerNote: note || null,
  }),
};

// `offeredIn` is the status whose page offers the answer, which detects a page that is out of date.
const ANSWERS = {
  accept: {
    offeredIn: 'pending',
    action: 'requestAccepted',
    schemas: {},
    createChange: () => ({ status: 'accepted' }),
  },
  decline: {
    offeredIn: 'pending',
    action: 'requestDeclined',
    schemas: { reason: createRequiredTextSchema(MAX_NOTE_LENGTH) },
    createChange: ({ reason }) => ({ status: 'declined', partnerNote: reason }),
  },
  schedule: { offeredIn: 'accepted', action: 'requestScheduled', ...SCHEDULE_ANSWER },
  reschedule: { offeredIn: 'scheduled', action: 'requestRescheduled', ...SCHEDULE_ANSWER },
  complete: {
    offeredIn: 'scheduled',
    action: 'requestCompleted',
    schemas: {},
    createChange: () => ({ status: 'completed' }),
  },
};

export function needsPartner({ status, partnerId }) {
  return status === 'pending' && partnerId === null;
}

/** Returns `request`, or throws NOT_FOUND when it is missing or another partner's. */
export function requireAccess(staff, request) {
  const hasAccess = isOperator(staff) || staff.partnerId === request?.partnerId;
  return requireFound(hasAccess ? request : null, 'Request');
}

/** @param texts The form's fields; `texts.intent` is a key of ANSWERS. */
export async function answerRequest(repositories, staff, requestId, texts) {
  if (!Object.hasOwn(ANSWERS, texts.intent)) {
    throw new AppError('INVALID_INPUT', `intent must be one of ${Object.keys(ANSWERS)}`);
  }
  const { offeredIn, action, schemas, createChange } = ANSWERS[texts.intent];

  return repositories.runTransaction(async (transaction) => {
    const request = requireAccess(staff, await transaction.serviceRequests.lockById(requestId));
    if (request.status !== offeredIn) return REQUEST_CHANGED;
    if (needsPartner(request) && texts.intent === 'accept') {
      return { problems: [{ code: 'PARTNER_REQUIRED' }] };
    }
    const { values, problems } = parseFields(schemas, texts);
    if (problems.length > 0) return { problems };
    const change = createChange(values);
    if (change.scheduledAt && change.scheduledAt < new Date()) {
      return { problems: [{ field: 'time', code: 'TIME_IN_PAST' }] };
    }

    await changeRequestStatus(transaction, requestId, change);
    await transaction.auditEvents.insert(staff, { action, requestId });
    return { problems: [] };
  });
}

/** Gives a pending request that has no partner to an active partner of the matching type. */
export async function assignRequest({ repositories, notifyPartner }, operator, assignment) {
  const { requestId, partnerId } = assignment;
  const result = await repositories.runTransaction(async (transaction) => {
    const request = requireFound(await transaction.serviceRequests.lockById(requestId), 'Request');
    if (!needsPartner(request)) return REQUEST_CHANGED;
    const partner = await transaction.partners.findById(partnerId);
    if (!canServeRequestType(partner, request.type)) {
      return { problems: [{ code: 'PARTNER_UNAVAILABLE' }] };
    }

    await updateRequest(transaction, request, { partnerId });
    await transaction.auditEvents.insert(operator, { action: 'requestAssigned', requestId });
    return { problems: [] };
  });
  if (result.problems.length === 0) notifyPartner({ event: 'created', partnerId });
  return result;
}
