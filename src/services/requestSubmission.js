/**
 * What the user agreed to send. Each of `types` becomes one request with the same `details`.
 * @typedef {object} Submission
 * @property {string} accidentId
 * @property {string[]} types
 * @property {{ id: string, name: string } | null} partner Null lets the operator assign one.
 * @property {Record<string, string | number>} details
 * @property {string} consentAt
 */
import { isRequestOpen } from '../../domain/requestStatus';
import { NETWORK_ERROR } from './apiError';

async function saveContact({ api, userValues }, { name, phone }) {
  const user = userValues.getValue('user');
  if (user.name === name && user.contactPhone === phone) return;
  userValues.setValue('user', await api.patch('/me', { body: { name, contactPhone: phone } }));
}

/**
 * The server answers a replayed id with the stored request and ignores the body, so an id is
 * reused only for identical content. It is stored first, so that it survives a restart.
 */
async function postRequest(services, submission, type) {
  const { adapters, api, userValues } = services;
  const { accidentId, partner, details, consentAt } = submission;
  const content = { accidentId, partnerId: partner?.id, type, details };

  const attemptKey = `requestAttempt:${type}:${accidentId}`;
  const previousAttempt = userValues.getValue(attemptKey);
  const isReplay = JSON.stringify(previousAttempt?.content) === JSON.stringify(content);
  const id = isReplay ? previousAttempt.id : adapters.device.createId();
  userValues.setValue(attemptKey, { id, content });

  const body = { ...content, id, sharedFields: Object.keys(details), consentAt };
  const request = await api.post('/requests', { body });
  userValues.setValue(attemptKey, null);

  // The earlier attempt arrived and has since been closed, so this submission is a new request.
  return isReplay && !isRequestOpen(request) ? postRequest(services, submission, type) : request;
}

async function submitRequest(services, submission, type) {
  try {
    await saveContact(services, submission.details);
    await services.sync.syncAccident(submission.accidentId);
    return { type, request: await postRequest(services, submission, type) };
  } catch (error) {
    return { type, error };
  }
}

export function isSent({ request }) {
  return Boolean(request);
}

export function isDuplicate({ error }) {
  return error?.code === 'DUPLICATE_PENDING_REQUEST';
}

/** True when the outcome's request exists on the server, so a retry has nothing to send. */
export function isSettled(outcome) {
  return isSent(outcome) || isDuplicate(outcome);
}

export function isRetryable({ error }) {
  return error?.code === NETWORK_ERROR || error?.status === 429 || error?.status >= 500;
}

/**
 * Sends each type of `submission` that `previousOutcomes` has not settled. It never rejects.
 * @param {Submission} submission
 * @returns {Promise<{ type: string, request?: object, error?: Error }[]>} One outcome per type.
 */
export async function submitRequests(services, submission, previousOutcomes = []) {
  const outcomes = [];
  for (const type of submission.types) {
    const settledOutcome = previousOutcomes.filter(isSettled).find((item) => item.type === type);
    outcomes.push(settledOutcome ?? (await submitRequest(services, submission, type)));
  }
  return outcomes;
}
